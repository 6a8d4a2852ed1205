import {
  addDays,
  DAYS_PER_WEEK,
  extractClockTime,
  extractLocalDate,
  getIsoWeekday,
  getMinuteOfDay,
  type LocalDate,
  type Timestamp,
} from './dates';
import type { Reminder } from './records';

/** Returns a copy in order of time of day. */
export function sortReminders(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort((a, b) => getMinuteOfDay(a) - getMinuteOfDay(b));
}

/** Returns the date of the first occurrence of `reminder` that is later than `now`. */
export function getNextReminderDate(reminder: Reminder, now: Timestamp): LocalDate {
  const isLaterToday = getMinuteOfDay(reminder) > getMinuteOfDay(extractClockTime(now));
  const earliestDate = addDays(extractLocalDate(now), isLaterToday ? 0 : 1);
  const dayOffsets = reminder.weekdays.map(
    (weekday) => (weekday - getIsoWeekday(earliestDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  return addDays(earliestDate, Math.min(...dayOffsets));
}

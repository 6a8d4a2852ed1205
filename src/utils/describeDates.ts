import { extractYear, extractYearMonth, listWeekdays } from '@/domain/calendar';
import {
  getDaysBetween,
  getHoursBetween,
  type DateRange,
  type LocalDate,
  type Timestamp,
} from '@/domain/dates';

import type { Locale } from './locale';
import { capitalizeText } from './text';

/** "Friday 8 January", with the year when it differs from that of `today`. */
export function describeFullDate(
  { formatDate }: Locale,
  date: LocalDate,
  today: LocalDate,
): string {
  const isSameYear = extractYear(date) === extractYear(today);
  return capitalizeText(formatDate(date, isSameYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear'));
}

/** "today", "yesterday" or "tomorrow"; null for any other date. */
export function describeAdjacentDate(
  { t }: Locale,
  date: LocalDate,
  today: LocalDate,
): string | null {
  const dayOffset = getDaysBetween(today, date);
  if (dayOffset === 0) return t('time.today');
  if (dayOffset === -1) return t('time.yesterday');
  return dayOffset === 1 ? t('time.tomorrow') : null;
}

/** "2 – 8 January", "10 December – 8 January", or with years when `includesYear` is true. */
export function describeRange(
  { formatDate }: Locale,
  { startDate, endDate }: DateRange,
  includesYear: boolean = false,
): string {
  const endStyle = includesYear ? 'dayMonthYear' : 'dayMonth';
  const endText = formatDate(endDate, endStyle);
  if (startDate === endDate) return endText;
  if (extractYearMonth(startDate) === extractYearMonth(endDate)) {
    return `${formatDate(startDate, 'day')} – ${endText}`;
  }
  const isSameYear = extractYear(startDate) === extractYear(endDate);
  return `${formatDate(startDate, isSameYear ? 'dayMonth' : endStyle)} – ${endText}`;
}

export function describeElapsedTime({ t }: Locale, timestamp: Timestamp, now: Timestamp): string {
  const hours = getHoursBetween(timestamp, now);
  if (hours >= 48) return t('time.daysAgo', { count: Math.floor(hours / 24) });
  if (hours >= 1) return t('time.hoursAgo', { count: Math.floor(hours) });
  const minutes = Math.floor(hours * 60);
  return minutes >= 1 ? t('time.minutesAgo', { count: minutes }) : t('time.justNow');
}

export function describeWeekdays(locale: Locale, weekdays: number[]): string {
  const digits = [...weekdays].sort().join('');
  if (digits === '1234567') return locale.t('reminders.everyDay');
  if (digits === '12345') return locale.t('reminders.weekdays');
  if (digits === '67') return locale.t('reminders.weekends');
  const names = listWeekdays(locale.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => locale.formatWeekday(weekday, 'shortWeekday'));
  return capitalizeText(names.join(', '));
}

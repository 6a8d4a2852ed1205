import { formatISO } from 'date-fns/formatISO';

/** ISO 8601 date-time with the UTC offset in force where it was recorded. */
export type Timestamp = string;
/** `YYYY-MM-DD`. */
export type LocalDate = string;
/** Both dates are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };
export type ClockTime = { hour: number; minute: number; second?: number };

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 24 * 60;

export function extractLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

export function extractClockTime(timestamp: Timestamp): ClockTime {
  return { hour: Number(timestamp.slice(11, 13)), minute: Number(timestamp.slice(14, 16)) };
}

export function extractUtcOffset(timestamp: Timestamp): string {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

export function truncateToMinute(timestamp: Timestamp): Timestamp {
  return `${timestamp.slice(0, 16)}:00${extractUtcOffset(timestamp)}`;
}

export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

export function getHoursBetween(start: Timestamp, end: Timestamp): number {
  return (getEpochMs(end) - getEpochMs(start)) / MS_PER_HOUR;
}

/** Compares whole minutes, the precision at which a time is picked. */
export function isInFuture(timestamp: Timestamp, now: Timestamp): boolean {
  return getEpochMs(truncateToMinute(timestamp)) > getEpochMs(now);
}

/** Writes an instant with the offset that the runtime's time zone had at that instant. */
export function formatTimestamp(instant: Date | number): Timestamp {
  return formatISO(instant).replace('Z', '+00:00');
}

/** Reads a wall-clock time in the runtime's time zone, with the offset in force on `date`. */
export function createTimestamp(date: LocalDate, time: ClockTime): Timestamp {
  return formatTimestamp(new Date(`${date}T${formatIsoTime(time)}`));
}

export function formatIsoTime({ hour, minute, second = 0 }: ClockTime): string {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}:${padTwoDigits(second)}`;
}

export function padTwoDigits(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Moves the instant by `minuteCount` and keeps the UTC offset of `timestamp`. */
export function addMinutes(timestamp: Timestamp, minuteCount: number): Timestamp {
  const wallClockMs = Date.parse(`${timestamp.slice(0, 19)}Z`) + minuteCount * MS_PER_MINUTE;
  return new Date(wallClockMs).toISOString().slice(0, 19) + extractUtcOffset(timestamp);
}

export function getMinuteOfDay({ hour, minute }: ClockTime): number {
  return hour * 60 + minute;
}

/** Wraps at midnight. */
export function shiftClockTime(time: ClockTime, minuteCount: number): ClockTime {
  const minuteOfDay = (getMinuteOfDay(time) + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

// Date.parse reads a LocalDate as midnight UTC, so daylight saving cannot affect the functions below.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

/** Monday = 1, Sunday = 7. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

/** Returns `endDate` and the `dayCount` − 1 dates before it. */
export function createRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Returns the smallest range that contains every element of `dates`. */
export function findEnclosingRange(dates: LocalDate[]): DateRange | null {
  const sortedDates = [...new Set(dates)].sort();
  const startDate = sortedDates.at(0);
  const endDate = sortedDates.at(-1);
  return startDate && endDate ? { startDate, endDate } : null;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return Math.max(0, getDaysBetween(startDate, endDate) + 1);
}

export function getPrecedingRange(range: DateRange): DateRange {
  return createRange(addDays(range.startDate, -1), countDays(range));
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

/** Excludes `startDate` and `endDate`. */
export function listDatesBetween(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  return listDates({ startDate: addDays(startDate, 1), endDate: addDays(endDate, -1) });
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

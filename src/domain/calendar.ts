import { chunk } from 'simple-statistics';

import {
  addDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getIsoWeekday,
  listDates,
  type DateRange,
  type LocalDate,
} from './dates';

/** `YYYY-MM`. */
export type YearMonth = string;

const MONTHS_PER_YEAR = 12;

export function extractYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function extractYear(date: LocalDate | YearMonth): string {
  return date.slice(0, 4);
}

export function addMonths(month: YearMonth, monthCount: number): YearMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return extractYearMonth(firstDay.toISOString());
}

export function getMonthRange(month: YearMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns the same day of the month in `month`, limited to that month's end and to `maxDate`. */
export function moveToMonth(date: LocalDate, month: YearMonth, maxDate: LocalDate): LocalDate {
  return [`${month}-${date.slice(8)}`, getMonthRange(month).endDate, maxDate].reduce(
    getEarlierDate,
  );
}

export function getYearRange(year: string): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function listMonths(year: string): YearMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01`, index));
}

/** Returns the seven ISO weekdays, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );
}

/** Returns rows of seven cells; a cell outside `month` is null. */
export function listMonthWeeks(month: YearMonth, firstWeekday: number): (LocalDate | null)[][] {
  const range = getMonthRange(month);
  const dates = listDates(range);
  const startIndex = listWeekdays(firstWeekday).indexOf(getIsoWeekday(range.startDate));
  const cellCount = Math.ceil((startIndex + dates.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = Array.from({ length: cellCount }, (_, index) => dates[index - startIndex] ?? null);
  return chunk(cells, DAYS_PER_WEEK);
}

import { padTwoDigits, type LocalDate } from '../dates';
import { localDateSchema } from '../records';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date at the start of a text, read in both orders; an impossible reading is null. */
export type DateMatch = Record<DateOrder, LocalDate | null> & { remainingText: string };

const MONTH_NAMES = [
  ['january', 'januari'],
  ['february', 'februari'],
  ['march', 'mars'],
  ['april'],
  ['may', 'maj'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august', 'augusti'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december'],
];

const WEEKDAY_PREFIX =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|mån|tis|ons|tor|fre|lör|sön)[a-z]*[.,]* +)?(?:den )?/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th|:[ae])\b/;

// 2026-12-01, 2026/12/1, 2026-dec-01
const YEAR_FIRST = /^((?:19|20)\d\d)[-/. ](\d\d?|[a-z]{3,})[-/. ](\d\d?)(?!\d)/;
// 20261201
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?!\d)/;
// 1 december 2026, 01-dec-26
const DAY_THEN_NAME = /^(\d\d?)[-/. ]*([a-z]{3,})[-/., ]*((?:19|20)\d\d|\d\d(?![:.]| ?[ap]))(?!\d)/;
// dec 1, 2026
const NAME_THEN_DAY = /^([a-z]{3,})[-/. ]+(\d\d?)[-/, ]+((?:19|20)\d\d)(?!\d)/;
// 1/12/2026, 1.12.26, 1-12-2026. The form 26-12-01 is excluded: its year could be first or last.
const YEAR_LAST =
  /^(?!\d\d-\d\d-\d\d(?!\d))(\d\d?)[-/.] ?(\d\d?)[-/. ] ?((?:19|20)\d\d|\d\d(?![:.]| ?[ap]))(?!\d)/;

export function matchDate(dateTimeText: string): DateMatch | null {
  const text = dateTimeText
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1');
  const createMatch = (
    matchedText: string,
    dayFirst: LocalDate | null,
    monthFirst: LocalDate | null = dayFirst,
  ): DateMatch => ({ dayFirst, monthFirst, remainingText: text.slice(matchedText.length) });

  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    const [matchedText, year, month, day] = yearFirst;
    return createMatch(matchedText, createDate(year, month, day));
  }
  const dayThenName = DAY_THEN_NAME.exec(text);
  if (dayThenName) {
    const [matchedText, day, month, year] = dayThenName;
    return createMatch(matchedText, createDate(year, month, day));
  }
  const nameThenDay = NAME_THEN_DAY.exec(text);
  if (nameThenDay) {
    const [matchedText, month, day, year] = nameThenDay;
    return createMatch(matchedText, createDate(year, month, day));
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [matchedText, first, second, year] = yearLast;
    return createMatch(
      matchedText,
      createDate(year, second, first),
      createDate(year, first, second),
    );
  }
  return null;
}

/** Returns the order that the file's own dates prove, or null if the user must choose. */
export function inferDateOrder(matches: DateMatch[]): DateOrder | null {
  const requiresDayFirst = matches.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const requiresMonthFirst = matches.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (requiresDayFirst !== requiresMonthFirst) return requiresDayFirst ? 'dayFirst' : 'monthFirst';

  const isOrderIrrelevant = matches.every(({ dayFirst, monthFirst }) => dayFirst === monthFirst);
  return isOrderIrrelevant ? 'dayFirst' : null;
}

function createDate(year: string = '', month: string = '', day: string = ''): LocalDate | null {
  const date = `${year.padStart(4, '20')}-${padTwoDigits(parseMonth(month))}-${padTwoDigits(day)}`;
  return localDateSchema.safeParse(date).success ? date : null;
}

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

import type { Translate } from '@/locales/translator';

export const MISSING_VALUE = '–';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Prepares a label for the middle of a sentence. An abbreviation such as "NSAID" is unchanged. */
export function uncapitalizeText(text: string): string {
  const remainder = text.slice(1);
  return remainder === remainder.toLowerCase() ? text.toLowerCase() : text;
}

/** Joins as "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(t: Translate, items: string[]): string {
  if (items.length < 2) return items.join('');
  return t('common.list', {
    leading: items.slice(0, -1).join(', '),
    last: items.slice(-1).join(''),
  });
}

/** Joins the non-empty parts. */
export function joinParts(
  parts: (string | false | null | undefined)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Joins ascending integers, with consecutive ones as a range: "2–4, 7". */
export function formatNumberRanges(numbers: number[]): string {
  const starts = numbers.filter((value, index) => numbers[index - 1] !== value - 1);
  const ends = numbers.filter((value, index) => numbers[index + 1] !== value + 1);
  return starts
    .map((start, index) => (start === ends[index] ? start : `${start}–${ends[index]}`))
    .join(', ');
}

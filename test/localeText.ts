import { en } from '@/locales/en';
import { sv } from '@/locales/sv';

/** Returns `[dotted key, text]` for every string in a locale file. */
export function flattenLocale(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenLocale(value, `${prefix}${name}.`),
  );
}

const SWEDISH_TEXT = new Set(flattenLocale(sv).map(([, text]) => text));
const ENGLISH_TEXT = new Set(flattenLocale(en).map(([, text]) => text));
const ENGLISH_WORDS =
  /\b(the|and|of|you|days?|entries|January|Friday|Fri|sheet|select|flatlist|undefined|missing)\b/i;

export function findEnglishText(texts: string[]) {
  return texts.filter(
    (text) => !SWEDISH_TEXT.has(text) && (ENGLISH_TEXT.has(text) || ENGLISH_WORDS.test(text)),
  );
}

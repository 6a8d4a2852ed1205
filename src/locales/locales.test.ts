import { readdirSync, readFileSync } from 'node:fs';

import { flattenLocale } from '@test/localeText';

import { en } from './en';
import { sv } from './sv';
import { createTranslator } from './translator';

function listPlaceholders(locale) {
  return Object.fromEntries(
    flattenLocale(locale).map(([key, text]) => [key, text.match(/%\{\w+\}/g)?.sort() ?? []]),
  );
}

/** Returns a pattern for each dotted string in the source; `${…}` matches any key segment. */
function listKeyPatterns() {
  const source = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n')
    .replace(/(?<=[\w.])\$\{[^}]+\}/g, '*');
  return [...source.matchAll(/['`](\w+\.[\w.*]+)['`]/g)].map(
    ([, key]) => new RegExp(`^${key.replaceAll('*', '\\w+')}$`),
  );
}

test('Swedish has the keys and placeholders of English', () => {
  expect(listPlaceholders(sv)).toEqual(listPlaceholders(en));
});

test('the source uses every key', () => {
  const patterns = listKeyPatterns();
  const keys = flattenLocale(en).map(([key]) => key.replace(/\.(zero|one|other)$/, ''));
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test.each([
  ['en', 1, '1 entry'],
  ['en', 1250, '1,250 entries'],
  ['sv', 1, '1 registrering'],
  ['sv', 0, '0 registreringar'],
  ['sv', 1250, '1\u00A0250 registreringar'],
])('%s writes a count of %i as %s', (language, count, expected) => {
  expect(createTranslator(language)('units.entries', { count })).toBe(expected);
});

test('does not expand a placeholder or a replacement pattern in a parameter', () => {
  expect(createTranslator('en')('common.list', { leading: '%{last} $&', last: 'tea' })).toBe(
    '%{last} $& and tea',
  );
});

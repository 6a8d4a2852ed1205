import { formatNumberRanges, uncapitalizeText } from './text';

test('formatNumberRanges joins consecutive numbers', () => {
  expect(formatNumberRanges([2, 3, 4, 7, 9, 10])).toBe('2–4, 7, 9–10');
});

test.each([
  ['Spicy food', 'spicy food'],
  ['NSAID', 'NSAID'],
])('uncapitalizeText turns %s into %s', (text, expected) => {
  expect(uncapitalizeText(text)).toBe(expected);
});

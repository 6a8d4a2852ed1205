import { listMonthWeeks, moveToMonth } from './calendar';

test.each([
  [1, 4],
  [7, 5],
])('with first weekday %i, Friday 1 January is at index %i', (firstWeekday, expectedIndex) => {
  expect(listMonthWeeks('2027-01', firstWeekday)[0].indexOf('2027-01-01')).toBe(expectedIndex);
});

test('listMonthWeeks pads the last week of a leap February', () => {
  expect(listMonthWeeks('2028-02', 1).at(-1)).toEqual([
    '2028-02-28',
    '2028-02-29',
    null,
    null,
    null,
    null,
    null,
  ]);
});

test.each([
  ['2026-10', '2026-10-31'],
  ['2026-11', '2026-11-30'],
  ['2027-01', '2027-01-08'],
])('moveToMonth moves 31 December to %s as %s', (month, expected) => {
  expect(moveToMonth('2026-12-31', month, '2027-01-08')).toBe(expected);
});

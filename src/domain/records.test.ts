import { buildDayContext, buildEntry } from '@test/builders';

import { dayContextSchema, entrySchema } from './records';

test.each([
  ['waterGlasses', 30, 31],
  ['waterGlasses', 0, -1],
  ['fibreMeals', 10, 11],
  ['sleepHours', 16, 16.5],
  ['sleepHours', 7.5, 7.25],
  ['stress', 1, 0],
  ['stress', 5, 6],
  ['exerciseMin', 600, 601],
])('%s accepts %d and rejects %d', (field, validValue, invalidValue) => {
  expect(dayContextSchema.safeParse(buildDayContext({ [field]: validValue })).success).toBe(true);
  expect(dayContextSchema.safeParse(buildDayContext({ [field]: invalidValue })).success).toBe(
    false,
  );
});

test('the note limit counts UTF-16 code units', () => {
  expect(entrySchema.safeParse(buildEntry({ note: '🍞'.repeat(140) })).success).toBe(true);
  expect(entrySchema.safeParse(buildEntry({ note: '🍞'.repeat(141) })).success).toBe(false);
});

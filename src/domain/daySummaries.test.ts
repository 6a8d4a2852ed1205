import { buildDayContext, buildEntry, buildEntryHoursAgo, TODAY } from '@test/builders';

import { getDayGroup, summarizeDay } from './daySummaries';

test.each([
  [[4, 6, 3], 'loose'],
  [[2, 5], 'soft'],
  [[5, 2], 'hard'],
  [[], null],
])('a day with types %j in time order has group %s', (bristolTypes, expectedGroup) => {
  const entries = bristolTypes.map((bristolType, index) =>
    buildEntryHoursAgo(5 - index, { bristolType }),
  );
  expect(getDayGroup(summarizeDay({ entries: entries.reverse(), dayContexts: [] }, TODAY))).toBe(
    expectedGroup,
  );
});

test('ignores noMovement on a date that has an entry', () => {
  const records = { entries: [buildEntry()], dayContexts: [buildDayContext({ noMovement: true })] };
  expect(summarizeDay(records, TODAY).isNoMovement).toBe(false);
});

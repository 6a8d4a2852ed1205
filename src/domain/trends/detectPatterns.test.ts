import { buildDayContext, buildEntryOnDate, buildSnapshot, TODAY } from '@test/builders';

import { simulateDiary } from '../../../dev/demo/simulateDiary';
import { createRange, listDates } from '../dates';
import { analyzePatterns, detectPatterns } from './detectPatterns';

const RANGE = createRange(TODAY, 90);

/** Builds one day per `[stress, bristolType]` pair. */
function buildDiary(pairs) {
  const dates = listDates(createRange(TODAY, pairs.length));
  return buildSnapshot({
    dayContexts: pairs.map(([stress], index) => buildDayContext({ date: dates[index], stress })),
    entries: pairs.map(([, bristolType], index) => buildEntryOnDate(dates[index], { bristolType })),
  });
}

function buildAlternatingDiary(dayCount) {
  return buildDiary(
    Array.from({ length: dayCount }, (_, index) => (index % 2 === 0 ? [1, 3] : [5, 6])),
  );
}

test.each([
  ['stress', 0, 1.2, 'looser'],
  ['waterGlasses', 1, -1.2, 'harder'],
])('finds %s at lag %i among 26 factors', (factorId, lagDays, size, direction) => {
  const diary = simulateDiary({
    seed: 1,
    endDate: TODAY,
    dayCount: 90,
    inputCount: 20,
    effect: { factorId, lagDays, size },
  });
  expect(detectPatterns(diary, RANGE)).toMatchObject([{ factorId, lagDays, direction }]);
});

test('reports a factor once when both lags are significant', () => {
  expect(detectPatterns(buildAlternatingDiary(30), RANGE)).toHaveLength(1);
});

test('reports the mean type and day count of both levels', () => {
  expect(detectPatterns(buildAlternatingDiary(10), RANGE)).toMatchObject([
    {
      lowLevel: { minValue: 1, maxValue: 1, meanBristolType: 3, dayCount: 5 },
      highLevel: { minValue: 5, maxValue: 5, meanBristolType: 6, dayCount: 5 },
    },
  ]);
});

test.each([
  ['9 paired days', buildAlternatingDiary(9)],
  ['a constant factor', buildDiary(Array.from({ length: 30 }, (_, index) => [3, 1 + (index % 7)]))],
  [
    'a factor used on 4 days',
    buildDiary(Array.from({ length: 40 }, (_, index) => (index % 10 === 0 ? [5, 7] : [1, 4]))),
  ],
])('tests nothing with %s', (_description, diary) => {
  expect(analyzePatterns(diary, RANGE)).toEqual({ patterns: [], testCount: 0 });
});

test('finds nothing when the type is constant', () => {
  const diary = buildDiary(Array.from({ length: 30 }, (_, index) => [1 + (index % 5), 4]));
  expect(analyzePatterns(diary, RANGE)).toEqual({ patterns: [], testCount: 2 });
});

test('finds nothing when factor and type each change once, on the same day', () => {
  const diary = buildDiary(
    Array.from({ length: 30 }, (_, index) => (index < 15 ? [1, 3] : [5, 6])),
  );
  expect(detectPatterns(diary, RANGE)).toEqual([]);
});

test('finds a pattern in at most 5% of autocorrelated diaries without an effect', () => {
  const diaries = Array.from({ length: 1000 }, (_, seed) =>
    simulateDiary({ seed, endDate: TODAY, dayCount: 90, autocorrelation: 0.7 }),
  );
  expect(
    diaries.filter((diary) => detectPatterns(diary, RANGE).length > 0).length,
  ).toBeLessThanOrEqual(50);
});

import {
  buildDayContext,
  buildEntries,
  buildEntry,
  buildEntryOnDate,
  buildPersonalInput,
  buildSnapshot,
  TODAY,
} from '@test/builders';

import { createRange, extractLocalDate, formatTimestamp, listDates } from '../dates';
import { createPersonalInputValue } from '../personalInputs';
import { computeTrends } from './computeTrends';

const WEEK = createRange(TODAY, 7);
const DATES = listDates(WEEK);

function computeWeek(records) {
  return computeTrends(buildSnapshot(records), WEEK);
}

function buildContexts(field, values) {
  return values.map((value, index) => buildDayContext({ date: DATES[index], [field]: value }));
}

test('returns seven distinct days at 00:30 on 2027-03-29 in Stockholm', () => {
  const today = extractLocalDate(formatTimestamp(Date.parse('2027-03-29T00:30:00+02:00')));
  const { dailyCounts } = computeTrends(buildSnapshot(), createRange(today, 7));
  expect(dailyCounts.map(({ date }) => date)).toEqual(
    [23, 24, 25, 26, 27, 28, 29].map((day) => `2027-03-${day}`),
  );
});

test('returns null figures for an empty range', () => {
  expect(computeWeek({})).toMatchObject({
    entryCount: 0,
    meanBristolType: null,
    typicalShare: null,
    longestGapHours: null,
    entriesPerWeek: null,
  });
});

test('selects entries by their own local date', () => {
  const entries = [
    buildEntry({ occurredAt: '2027-01-02T00:10:00+11:00', bristolType: 1 }),
    buildEntry({ occurredAt: '2027-01-01T23:50:00-08:00', bristolType: 7 }),
  ];
  expect(computeWeek({ entries })).toMatchObject({ entryCount: 1, meanBristolType: 1 });
});

describe('with one entry of each type', () => {
  const entries = [1, 2, 3, 4, 5, 6, 7].map((bristolType) => buildEntry({ bristolType }));

  test('counts each group', () => {
    expect(computeWeek({ entries }).dailyCounts.at(-1)).toEqual({
      date: TODAY,
      hardCount: 2,
      typicalCount: 2,
      softCount: 1,
      looseCount: 2,
    });
  });

  test('computes the unrounded share of types 3–4', () => {
    expect(computeWeek({ entries }).typicalShare).toBe(2 / 7);
  });
});

test('reports the longest gap with the unlogged days inside it', () => {
  const entries = ['2027-01-07', '2027-01-02', '2027-01-06'].map((date) => buildEntryOnDate(date));
  const dayContexts = [buildDayContext({ date: '2027-01-04', noMovement: true })];
  expect(computeWeek({ entries, dayContexts })).toMatchObject({
    longestGapHours: 96,
    longestGapRange: { startDate: '2027-01-02', endDate: '2027-01-06', unloggedDayCount: 2 },
  });
});

test('computes entries per week from the first logged day', () => {
  const dayContexts = [buildDayContext({ date: '2027-01-05', noMovement: true })];
  expect(computeWeek({ entries: buildEntries(2), dayContexts })).toMatchObject({
    entriesPerWeek: 3.5,
    unloggedDayCount: 2,
  });
});

test('lists symptoms by descending count', () => {
  const entries = [
    buildEntry({ symptoms: ['bloating', 'gas'] }),
    buildEntry({ symptoms: ['gas'] }),
  ];
  expect(computeWeek({ entries }).symptomCounts).toEqual([
    { symptom: 'gas', count: 2 },
    { symptom: 'bloating', count: 1 },
  ]);
});

test('counts times of day by the recorded clock time', () => {
  const entries = ['05:59', '06:00', '11:59', '23:59'].map((time) =>
    buildEntry({ occurredAt: `2027-01-05T${time}:00+11:00` }),
  );
  expect(computeWeek({ entries }).timeOfDayCounts.map(({ count }) => count)).toEqual([2, 0, 1, 1]);
});

describe('factorComparisons', () => {
  const entries = [
    buildEntryOnDate(DATES[0], { bristolType: 2 }),
    buildEntryOnDate(DATES[1], { bristolType: 6 }),
    buildEntryOnDate(DATES[2], { bristolType: 5 }),
  ];

  test('leaves an unrecorded value out of the mean, and keeps 0', () => {
    const dayContexts = buildContexts('waterGlasses', [2, null, 6, 0, 9, 5]);
    expect(computeWeek({ entries, dayContexts }).factorComparisons).toEqual([
      {
        factorId: 'waterGlasses',
        hardOrLooseMean: 2,
        otherDaysMean: 5,
        hardOrLooseDayCount: 1,
        otherDayCount: 4,
      },
    ]);
  });

  test('hides a factor with 4 days', () => {
    expect(
      computeWeek({ entries, dayContexts: buildContexts('stress', [1, 2, 3, 4]) })
        .factorComparisons,
    ).toEqual([]);
  });

  test('reads period as 1 or 0, and leaves out na', () => {
    const dayContexts = buildContexts('period', ['yes', 'no', 'no', 'na', 'no', 'no']);
    expect(computeWeek({ entries, dayContexts }).factorComparisons).toMatchObject([
      { hardOrLooseMean: 0.5, otherDaysMean: 0, otherDayCount: 3 },
    ]);
  });

  test('gives a side without days a null mean', () => {
    expect(
      computeWeek({ dayContexts: buildContexts('stress', [1, 2, 3, 4, 5]) }).factorComparisons,
    ).toMatchObject([{ hardOrLooseMean: null, otherDaysMean: 3 }]);
  });

  test('includes an archived personal input', () => {
    const personalInputs = [buildPersonalInput({ id: 'coffee', archived: true })];
    const personalInputValues = DATES.map((date, index) =>
      createPersonalInputValue(date, 'coffee', index),
    );
    expect(
      computeWeek({ entries, personalInputs, personalInputValues }).factorComparisons,
    ).toMatchObject([{ factorId: 'coffee', hardOrLooseMean: 0.5, otherDaysMean: 4 }]);
  });
});

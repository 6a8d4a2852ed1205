import {
  buildDayContext,
  buildEntries,
  buildEntryHoursAgo,
  buildEntryOnDate,
  NOW,
} from '@test/builders';

import { evaluateCoachRules } from './evaluateCoachRules';

function findMessage(ruleId, entries, dayContexts = []) {
  return evaluateCoachRules({ entries, dayContexts }, [], NOW).find(
    (message) => message.ruleId === ruleId,
  );
}

function hasMessage(ruleId, entries, dayContexts = []) {
  return findMessage(ruleId, entries, dayContexts) !== undefined;
}

describe('S1', () => {
  test.each([
    [167.75, true],
    [168, false],
  ])('a red flag %d hours old fires: %s', (hours, expected) => {
    expect(hasMessage('S1', [buildEntryHoursAgo(hours, { symptoms: ['fever'] })])).toBe(expected);
  });

  test('does not fire for a common symptom', () => {
    expect(hasMessage('S1', buildEntries(1, { symptoms: ['painModerate'] }))).toBe(false);
  });
});

describe('A1', () => {
  test.each([
    [[0, 1, 48], 6, true],
    [[0, 1, 48.25], 6, false],
    [[0, 1], 7, false],
    [[0, 1, 2], 5, false],
    [[156, 157, 158], 7, true],
    [[157, 158, 159], 7, false],
  ])('entries %j hours ago of type %i fire: %s', (hourCounts, bristolType, expected) => {
    expect(
      hasMessage(
        'A1',
        hourCounts.map((hours) => buildEntryHoursAgo(hours, { bristolType })),
      ),
    ).toBe(expected);
  });

  test('reports the count and dates of the latest window', () => {
    const entries = [150, 100, 90, 80, 70, 1].map((hours) =>
      buildEntryHoursAgo(hours, { bristolType: 6 }),
    );
    expect(findMessage('A1', entries).reasonParams).toEqual({
      looseCount: 4,
      startDate: '2027-01-04',
      endDate: '2027-01-05',
    });
  });
});

describe('A2', () => {
  test.each([
    [71.75, false],
    [72, true],
    [240, true],
  ])('a latest entry %d hours old fires: %s', (hours, expected) => {
    expect(hasMessage('A2', [buildEntryHoursAgo(hours), buildEntryHoursAgo(500)])).toBe(expected);
  });

  test('does not fire without any entry', () => {
    expect(hasMessage('A2', [])).toBe(false);
  });

  test.each([
    [['2027-01-06'], 'noEntries'],
    [['2027-01-06', '2027-01-07'], 'noMovement'],
  ])('with noMovement on %j the text is %s', (dates, expectedTextKey) => {
    const dayContexts = dates.map((date) => buildDayContext({ date, noMovement: true }));
    expect(findMessage('A2', [buildEntryOnDate('2027-01-05')], dayContexts).textKey).toBe(
      expectedTextKey,
    );
  });
});

describe('T1', () => {
  test.each([
    [3, [5, 6], true],
    [2, [5, 6], false],
    [3, [6, 6], false],
    [3, [6, null], false],
    [3, [null], true],
  ])('%i hard entries with water %j fire: %s', (hardCount, glassCounts, expected) => {
    const dayContexts = glassCounts.map((waterGlasses, index) =>
      buildDayContext({ date: `2027-01-0${index + 2}`, waterGlasses }),
    );
    expect(hasMessage('T1', buildEntries(hardCount, { bristolType: 2 }), dayContexts)).toBe(
      expected,
    );
  });

  test('omits water that was recorded before the range', () => {
    const dayContexts = [buildDayContext({ date: '2027-01-01', waterGlasses: 10 })];
    expect(
      findMessage('T1', buildEntries(3, { bristolType: 1 }), dayContexts).reasonParams,
    ).toEqual({ hardCount: 3, startDate: '2027-01-02' });
  });
});

describe('T2', () => {
  test.each([
    [2, 4, true],
    [2, 5, false],
    [3, 3, false],
  ])('straining on %i of %i entries fires: %s', (strainingCount, entryCount, expected) => {
    const entries = [
      ...buildEntries(strainingCount, { straining: true }),
      ...buildEntries(entryCount - strainingCount),
    ];
    expect(hasMessage('T2', entries)).toBe(expected);
  });
});

describe('T3', () => {
  test.each([
    [4, 6, true],
    [3, 6, false],
    [4, 5, false],
  ])('a second day with stress %i and type %i fires: %s', (stress, bristolType, expected) => {
    const entries = [
      buildEntryOnDate('2027-01-03', { bristolType: 7 }),
      buildEntryOnDate('2027-01-07', { bristolType }),
    ];
    const dayContexts = [
      buildDayContext({ date: '2027-01-03', stress: 5 }),
      buildDayContext({ date: '2027-01-07', stress }),
    ];
    expect(hasMessage('T3', entries, dayContexts)).toBe(expected);
  });

  test('counts days, not entries', () => {
    expect(
      hasMessage('T3', buildEntries(2, { bristolType: 7 }), [buildDayContext({ stress: 5 })]),
    ).toBe(false);
  });
});

describe('P1', () => {
  test.each([
    [7, 10, true],
    [9, 13, false],
    [5, 5, true],
    [4, 4, false],
  ])('%i typical of %i entries fire: %s', (typicalCount, entryCount, expected) => {
    const entries = [
      ...buildEntries(typicalCount),
      ...buildEntries(entryCount - typicalCount, { bristolType: 5 }),
    ];
    expect(hasMessage('P1', entries)).toBe(expected);
  });
});

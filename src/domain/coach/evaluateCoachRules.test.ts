import * as fc from 'fast-check';

import { diaryArbitrary, PROPERTY_OPTIONS } from '@test/arbitraries';
import { buildEntries, buildSnapshot, getTimestampHoursAgo, NOW } from '@test/builders';
import { setTimeZone } from '@test/timeZone';

import { createDismissal, evaluateCoachRules } from './evaluateCoachRules';

function listRuleIds(entries, dismissals = []) {
  return evaluateCoachRules(buildSnapshot({ entries }), dismissals, NOW).map(
    ({ ruleId }) => ruleId,
  );
}

test('sorts messages by severity', () => {
  const entries = [
    ...buildEntries(7, { straining: true }),
    ...buildEntries(3, { bristolType: 7, symptoms: ['fever'] }),
  ];
  expect(listRuleIds(entries)).toEqual(['S1', 'A1', 'T2', 'P1']);
});

test.each([
  [167.75, []],
  [168, ['P1']],
])('a dismissal made %d hours ago leaves %j', (hours, expectedRuleIds) => {
  expect(
    listRuleIds(buildEntries(5), [createDismissal('P1', getTimestampHoursAgo(hours))]),
  ).toEqual(expectedRuleIds);
});

test('ignores a stored dismissal of S1', () => {
  expect(
    listRuleIds(buildEntries(1, { symptoms: ['fever'] }), [createDismissal('S1', NOW)]),
  ).toEqual(['S1']);
});

test('record order never changes the messages', () => {
  fc.assert(
    fc.property(diaryArbitrary, fc.gen(), (diary, generate) => {
      const shuffleRecords = (records) =>
        generate(fc.shuffledSubarray, records, { minLength: records.length });
      const shuffled = {
        entries: shuffleRecords(diary.entries),
        dayContexts: shuffleRecords(diary.dayContexts),
      };
      expect(evaluateCoachRules(shuffled, [], NOW)).toEqual(evaluateCoachRules(diary, [], NOW));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the device time zone never changes the messages', () => {
  const timeZoneArbitrary = fc.constantFrom(
    'Pacific/Kiritimati',
    'America/Los_Angeles',
    'Asia/Kathmandu',
  );
  fc.assert(
    fc.property(diaryArbitrary, timeZoneArbitrary, (diary, timeZone) => {
      setTimeZone('UTC');
      const expected = evaluateCoachRules(diary, [], NOW);
      setTimeZone(timeZone);
      expect(evaluateCoachRules(diary, [], NOW)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

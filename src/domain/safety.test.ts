import { buildEntryHoursAgo, NOW } from '@test/builders';

import { getCareAdvice, getCareLevel } from './safety';

test.each([
  [['severePain'], 4, 'emergency'],
  [['blackTarry', 'painModerate'], 4, 'emergency'],
  [['blackTarry', 'cramping'], 4, 'emergency'],
  [['bloodRed', 'painModerate'], 4, 'emergency'],
  [['blackTarry'], 4, 'urgent'],
  [['fever'], 4, 'urgent'],
  [['bloodRed', 'cramping'], 4, 'urgent'],
  [['bloodRed'], 2, 'urgent'],
  [['bloodRed'], 6, 'urgent'],
  [['unexplainedWeightLoss'], 2, 'urgent'],
  [['bloodRed'], 3, 'routine'],
  [['bloodRed'], 5, 'routine'],
  [['unexplainedWeightLoss'], 7, 'routine'],
  [['nightWaking'], 7, 'routine'],
  [['painModerate', 'cramping', 'mucus'], 7, null],
])('%j with type %i has care level %s', (symptoms, bristolType, expectedLevel) => {
  expect(getCareLevel({ symptoms, bristolType })).toBe(expectedLevel);
});

describe('getCareAdvice', () => {
  test('prefers the highest level to the latest entry', () => {
    const entries = [
      buildEntryHoursAgo(72, { symptoms: ['fever', 'gas'] }),
      buildEntryHoursAgo(1, { symptoms: ['nightWaking'] }),
    ];
    expect(getCareAdvice(entries, NOW)).toMatchObject({
      careLevel: 'urgent',
      symptoms: ['fever'],
      date: '2027-01-05',
    });
  });

  test.each([
    [24, 'emergency'],
    [24.25, 'pastEmergency'],
  ])('an emergency entry %d hours old has action %s', (hours, expectedAction) => {
    expect(
      getCareAdvice([buildEntryHoursAgo(hours, { symptoms: ['severePain'] })], NOW).action,
    ).toBe(expectedAction);
  });
});

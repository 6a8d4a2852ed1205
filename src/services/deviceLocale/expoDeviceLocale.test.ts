import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { expoDeviceLocale } from './expoDeviceLocale';

jest.mock('expo-localization');

function getPreferences(languageCodes, firstWeekday = null) {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  getCalendars.mockReturnValue([{ firstWeekday }]);
  return expoDeviceLocale.getPreferences();
}

test.each([
  [['fi', 'sv', 'en'], 'sv'],
  [['de'], 'en'],
])('device languages %j give %s', (languageCodes, expected) => {
  expect(getPreferences(languageCodes).language).toBe(expected);
});

test.each([
  ['SUNDAY', 7],
  ['MONDAY', 1],
])('first weekday %s is ISO weekday %i', (name, expected) => {
  expect(getPreferences(['en'], Weekday[name]).firstWeekday).toBe(expected);
});

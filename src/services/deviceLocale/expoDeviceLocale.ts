import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { DAYS_PER_WEEK } from '@/domain/dates';
import { LANGUAGES } from '@/domain/records';

import type { DeviceLocale } from './DeviceLocale';

export const expoDeviceLocale: DeviceLocale = {
  getPreferences() {
    const [language = 'en'] = getLocales().flatMap(({ languageCode }) =>
      LANGUAGES.filter((supportedLanguage) => supportedLanguage === languageCode),
    );
    const [calendar] = getCalendars();
    // expo-localization numbers weekdays from Sunday = 1.
    const weekday = calendar.firstWeekday ?? Weekday.MONDAY;
    return {
      language,
      uses24HourClock: calendar.uses24hourClock ?? true,
      firstWeekday: weekday === Weekday.SUNDAY ? DAYS_PER_WEEK : weekday - 1,
    };
  },
};

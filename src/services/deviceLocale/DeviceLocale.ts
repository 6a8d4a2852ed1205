import type { Language } from '@/domain/records';

export type DevicePreferences = {
  language: Language;
  uses24HourClock: boolean;
  /** ISO weekday: Monday = 1. */
  firstWeekday: number;
};

export type DeviceLocale = { getPreferences(): DevicePreferences };

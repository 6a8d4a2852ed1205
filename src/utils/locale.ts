import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { sv } from 'date-fns/locale/sv';

import { addDays, padTwoDigits, type ClockTime, type LocalDate } from '@/domain/dates';
import type { Language } from '@/domain/records';
import { createTranslator, type Translate } from '@/locales/translator';

import { formatNumber } from './formatNumber';

const DATE_PATTERNS = {
  day: 'd',
  dayMonth: 'd MMMM',
  dayMonthYear: 'd MMMM yyyy',
  shortDayMonth: 'd MMM',
  shortDayMonthYear: 'd MMM yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  weekdayDayMonth: 'EEEE d MMMM',
  weekdayDayMonthYear: 'EEEE d MMMM yyyy',
  shortWeekdayDayMonthYear: 'EEE d MMM yyyy',
  month: 'LLLL',
  monthYear: 'LLLL yyyy',
};

const DATE_FNS_LOCALES = { en: enUS, sv };
/** Any Sunday: the date `isoWeekday` days later falls on that weekday. */
const REFERENCE_SUNDAY = '2023-01-01';

type LocaleOptions = { language: Language; uses24HourClock: boolean; firstWeekday: number };

/** Words and decimal marks follow `language`; the clock and `firstWeekday` follow the device. */
export type Locale = LocaleOptions & {
  t: Translate;
  formatDate: (date: LocalDate, style: keyof typeof DATE_PATTERNS) => string;
  formatWeekday: (isoWeekday: number, style: 'weekday' | 'shortWeekday') => string;
  formatHour: (hour: number) => string;
  formatTime: (time: ClockTime) => string;
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** `share` is between 0 and 1. */
  formatPercent: (share: number) => string;
};

export function createLocale(options: LocaleOptions): Locale {
  const { language, uses24HourClock } = options;
  const t = createTranslator(language);

  // Noon exists on every date; midnight does not where daylight saving starts at 00:00.
  const formatDate: Locale['formatDate'] = (date, style) =>
    format(new Date(`${date}T12:00:00`), DATE_PATTERNS[style], {
      locale: DATE_FNS_LOCALES[language],
    });

  const formatHour: Locale['formatHour'] = (hour) =>
    uses24HourClock ? padTwoDigits(hour) : String(hour % 12 || 12);

  return {
    ...options,
    t,
    formatDate,
    formatWeekday: (isoWeekday, style) => formatDate(addDays(REFERENCE_SUNDAY, isoWeekday), style),
    formatHour,
    formatTime({ hour, minute }) {
      const digits = `${formatHour(hour)}:${padTwoDigits(minute)}`;
      return uses24HourClock ? digits : `${digits} ${t(hour < 12 ? 'time.am' : 'time.pm')}`;
    },
    formatNumber: (value, fractionDigits) => formatNumber(language, value, fractionDigits),
    formatPercent: (share) => t('units.percent', { value: Math.round(share * 100) }),
  };
}

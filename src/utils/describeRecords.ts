import type { BristolType } from '@/domain/bristol';
import type { DaySummary } from '@/domain/daySummaries';
import type { Entry, WaterUnit } from '@/domain/records';
import type { CareAdvice } from '@/domain/safety';
import { convertGlasses } from '@/domain/settings';
import { hasRedFlag } from '@/domain/symptoms';

import type { Locale } from './locale';
import { capitalizeText, formatList, joinParts, uncapitalizeText } from './text';

/** "Type 4 · Smooth" */
export function describeType({ t }: Locale, bristolType: BristolType): string {
  return joinParts([t('bristol.type', { type: bristolType }), t(`bristol.names.${bristolType}`)]);
}

export function describeWater({ t }: Locale, glassCount: number, waterUnit: WaterUnit): string {
  return t(`units.${waterUnit}`, { count: convertGlasses(glassCount, waterUnit) });
}

/** Returns the labels for the urgency and the straining of `entry`. */
export function listEffortLabels({ t }: Locale, { urgency, straining }: Entry): string[] {
  return [
    ...(urgency === 'none' ? [] : [t(`entry.urgencyTags.${urgency}`)]),
    ...(straining ? [t('entry.straining')] : []),
  ];
}

/** The accessibility label of a calendar cell. */
export function describeDay(locale: Locale, { date, entries, isNoMovement }: DaySummary): string {
  const { t } = locale;
  const emptyText = t(isNoMovement ? 'day.noMovement' : 'day.notLogged');
  return joinParts(
    [
      capitalizeText(locale.formatDate(date, 'weekdayDayMonth')),
      entries.length === 0 ? emptyText : t('units.entries', { count: entries.length }),
      ...new Set(entries.map((entry) => t('bristol.type', { type: entry.bristolType }))),
      entries.some(hasRedFlag) && t('day.warningSign'),
    ],
    ', ',
  );
}

/** "On 8 January you logged red blood with type 6." */
export function describeCareReason(
  locale: Locale,
  { symptoms, date, bristolType }: CareAdvice,
): string {
  const { t } = locale;
  return t('safety.reason', {
    date: locale.formatDate(date, 'dayMonth'),
    symptoms: formatList(
      t,
      symptoms.map((symptom) => uncapitalizeText(t(`symptoms.${symptom}`))),
    ),
    type: bristolType,
  });
}

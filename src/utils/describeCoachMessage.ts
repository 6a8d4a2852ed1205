import type { CoachMessage } from '@/domain/coach/coachMessage';
import type { WaterUnit } from '@/domain/records';

import { describeRange } from './describeDates';
import { describeCareReason, describeWater } from './describeRecords';
import type { Locale } from './locale';
import { formatList, joinParts } from './text';

export type CoachText = { title: string; step: string; caution: string; reason: string };

export function describeCoachMessage(
  locale: Locale,
  message: CoachMessage,
  waterUnit: WaterUnit,
): CoachText {
  const { t } = locale;
  const reason = describeReason(locale, message, waterUnit);
  const caution = t(`coach.messages.${message.textKey}.caution`);
  if (message.ruleId === 'S1') {
    const { action } = message.reasonParams;
    return {
      title: t(`safety.actions.${action}.title`),
      step: t(`safety.actions.${action}.body`),
      caution,
      reason,
    };
  }
  return {
    title: t(`coach.messages.${message.textKey}.title`),
    step: t(`coach.messages.${message.textKey}.step`),
    caution,
    reason,
  };
}

function describeReason(
  locale: Locale,
  { ruleId, reasonParams }: CoachMessage,
  waterUnit: WaterUnit,
): string {
  const { t, formatDate } = locale;
  switch (ruleId) {
    case 'S1':
      return describeCareReason(locale, reasonParams);
    case 'A1':
      return t('coach.reasons.A1', {
        count: reasonParams.looseCount,
        dates: describeRange(locale, reasonParams),
      });
    case 'A2':
      return t('coach.reasons.A2', {
        count: reasonParams.dayCount,
        date: formatDate(reasonParams.lastEntryDate, 'dayMonth'),
      });
    case 'T1': {
      const { hardCount, startDate, meanWaterGlasses } = reasonParams;
      const waterReason =
        meanWaterGlasses !== undefined &&
        t('coach.reasons.T1Water', { water: describeWater(locale, meanWaterGlasses, waterUnit) });
      const hardReason = t('coach.reasons.T1', {
        count: hardCount,
        date: formatDate(startDate, 'dayMonth'),
      });
      return joinParts([hardReason, waterReason], ' ');
    }
    case 'T3':
      return t('coach.reasons.T3', {
        count: reasonParams.dates.length,
        dates: formatList(
          t,
          reasonParams.dates.map((date) => formatDate(date, 'dayMonth')),
        ),
      });
    case 'T2':
    case 'P1':
      return t(`coach.reasons.${ruleId}`, {
        count: reasonParams.matchCount,
        total: reasonParams.entryCount,
        date: formatDate(reasonParams.startDate, 'dayMonth'),
      });
  }
}

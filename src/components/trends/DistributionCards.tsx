import type { ReactNode } from 'react';

import { BristolIcon } from '@/components/bristol/BristolIcon';
import { useLocale } from '@/context/LocaleContext';
import { getBristolGroup } from '@/domain/bristol';
import { isRedFlag } from '@/domain/symptoms';
import type { Trends } from '@/domain/trends/computeTrends';

import { CountBarsCard } from './CountBarsCard';

export function DistributionCards({ trends }: { trends: Trends }): ReactNode {
  const { t, formatHour } = useLocale();
  const { entryCount, typeCounts, timeOfDayCounts, symptomCounts } = trends;
  return (
    <>
      <CountBarsCard
        title={t('trends.spreadTitle')}
        subtitle={t('trends.spreadBody')}
        bars={typeCounts.map(({ bristolType, count }) => ({
          label: t('bristol.type', { type: bristolType }),
          count,
          color: getBristolGroup(bristolType),
          icon: <BristolIcon bristolType={bristolType} width={30} />,
        }))}
      />
      <CountBarsCard
        title={t('trends.timeOfDayTitle')}
        bars={timeOfDayCounts.map(({ timeOfDay, startHour, endHour, count }) => ({
          label: `${t(`trends.timesOfDay.${timeOfDay}`)} ${formatHour(startHour)}–${formatHour(endHour)}`,
          count,
        }))}
      />
      <CountBarsCard
        title={t('entry.symptoms')}
        subtitle={
          symptomCounts.length === 0
            ? t('trends.noSymptoms')
            : t('trends.symptomsBody', { count: entryCount })
        }
        bars={symptomCounts.map(({ symptom, count }) => ({
          label: t(`symptoms.${symptom}`),
          count,
          color: isRedFlag(symptom) ? 'destructive' : 'primary',
        }))}
      />
    </>
  );
}

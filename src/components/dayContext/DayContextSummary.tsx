import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { STRESS_LEVELS } from '@/domain/limits';
import type { DayContext } from '@/domain/records';
import { useLayout } from '@/hooks/useLayout';
import { useInputCounts } from '@/hooks/usePersonalInputs';
import { describeWater } from '@/utils/describeRecords';
import { joinParts, MISSING_VALUE } from '@/utils/text';

import { FACTOR_BADGES } from './factorBadges';

const TILE_FIELDS = ['waterGlasses', 'fibreMeals', 'sleepHours', 'stress'] as const;

export function DayContextSummary({ dayContext }: { dayContext: DayContext }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { waterUnit } = useSettings();
  const { isCompact } = useLayout();
  const countsQuery = useInputCounts(dayContext.date);
  const { exerciseMin, period, medsNote, note } = dayContext;

  const formatters: Record<(typeof TILE_FIELDS)[number], (value: number) => string> = {
    waterGlasses: (value) => describeWater(locale, value, waterUnit),
    fibreMeals: locale.formatNumber,
    sleepHours: (value) => t('units.hours', { value }),
    stress: (value) => t('common.fraction', { value, total: STRESS_LEVELS.length }),
  };

  return (
    <View className="gap-2">
      <View className="-m-[3px] flex-row flex-wrap">
        {TILE_FIELDS.map((field) => {
          const value = dayContext[field];
          const text = value === null ? null : formatters[field](value);
          return (
            <View
              key={field}
              accessible
              aria-label={`${t(`factors.${field}`)}, ${text ?? t('common.notRecorded')}`}
              className={`p-[3px] ${isCompact ? 'w-1/2' : 'w-1/4'}`}
            >
              <View className="grow items-center rounded-xl border border-border bg-muted py-2">
                <Icon
                  name={FACTOR_BADGES[field].icon}
                  color={FACTOR_BADGES[field].color}
                  size={17}
                />
                <AppText variant="action" className="text-center">
                  {text ?? MISSING_VALUE}
                </AppText>
                <AppText variant="caption" className="text-center">
                  {t(`today.figures.${field}`)}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {exerciseMin !== null && (
          <Tag label={t('day.summary.exercise', { minutes: exerciseMin })} />
        )}
        {period === 'yes' && <Tag label={t('factors.period')} />}
        {countsQuery.data?.map(({ id, name, count, unit }) => (
          <Tag key={id} label={joinParts([`${name}: ${count}`, unit], ' ')} />
        ))}
      </View>
      {medsNote ? (
        <AppText variant="secondary">{`${t('dayContext.medications')}: ${medsNote}`}</AppText>
      ) : null}
      {note ? (
        <AppText variant="secondary" className="italic">
          {note}
        </AppText>
      ) : null}
      {countsQuery.isError && (
        <>
          <ErrorText message={t('failures.read.title')} />
          <TextButton label={t('common.retry')} onPress={() => countsQuery.refetch()} />
        </>
      )}
    </View>
  );
}

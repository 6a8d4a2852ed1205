import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { GroupLegend } from '@/components/bristol/GroupLegend';
import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { LinkRow } from '@/components/ui/LinkRow';
import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { BRISTOL_GROUPS } from '@/domain/bristol';
import type { RangeAnalysis } from '@/domain/trends/analyzeRange';
import { findMajorityGroup, sumGroupCounts, type DailyCount } from '@/domain/trends/distributions';
import type { Translate } from '@/locales/translator';
import { capitalizeText } from '@/utils/text';

import { DailyChart } from './DailyChart';

/** "Hard: 1, Typical: 2", or an empty string when `dailyCounts` has no entries. */
function describeGroupCounts(t: Translate, dailyCounts: DailyCount[]): string {
  return BRISTOL_GROUPS.flatMap((group) => {
    const count = sumGroupCounts(dailyCounts, group);
    return count === 0 ? [] : `${t(`bristol.groups.${group}`)}: ${count}`;
  }).join(', ');
}

export function DailyChartCard({ analysis }: { analysis: RangeAnalysis }): ReactNode {
  const { t, formatDate } = useLocale();
  const { haptics } = useServices();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { dailyCounts, entryCount } = analysis.trends;
  const lastIndex = dailyCounts.length - 1;

  function selectIndex(index: number): void {
    const clampedIndex = Math.max(0, Math.min(lastIndex, index));
    if (clampedIndex !== selectedIndex) haptics.playSelection();
    setSelectedIndex(clampedIndex);
  }

  const selectedDay = selectedIndex === null ? undefined : dailyCounts[selectedIndex];
  const selection = selectedDay && {
    title: capitalizeText(formatDate(selectedDay.date, 'weekdayDayMonth')),
    subtitle:
      describeGroupCounts(t, [selectedDay]) ||
      t(analysis.noMovementDates.includes(selectedDay.date) ? 'day.noMovement' : 'day.notLogged'),
    onPress: (): void =>
      router.navigate({ pathname: '/history', params: { date: selectedDay.date } }),
  };
  const accessibilityProps = createAdjustableProps(
    t('trends.chart.summary', {
      entries: t('units.entries', { count: entryCount }),
      days: t('units.days', { count: dailyCounts.length }),
      groups: describeGroupCounts(t, dailyCounts),
    }),
    selection ? `${selection.title}, ${selection.subtitle}` : '',
    (step) => selectIndex(selectedIndex === null ? lastIndex : selectedIndex + step),
  );

  return (
    <Card>
      <CardHeader
        title={t(`trends.chart.headlines.${findMajorityGroup(dailyCounts) ?? 'mixed'}`)}
        subtitle={t('trends.chart.title')}
      />
      <View {...accessibilityProps}>
        <DailyChart
          range={analysis.range}
          dailyCounts={dailyCounts}
          selectedIndex={selectedIndex}
          onSelect={selectIndex}
        />
      </View>
      <GroupLegend />
      <View className="rounded-xl bg-muted px-3">
        {selection ? (
          <LinkRow {...selection} value={t('history.title')} />
        ) : (
          <AppText variant="secondary" className="py-2 text-center">
            {t('trends.chart.hint')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

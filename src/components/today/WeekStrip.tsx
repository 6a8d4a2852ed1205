import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayMarkers } from '@/components/day/DayMarkers';
import { GridText } from '@/components/ui/GridText';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import { createRange, DAYS_PER_WEEK, type LocalDate } from '@/domain/dates';
import { summarizeDays } from '@/domain/daySummaries';
import type { DayRecords } from '@/domain/records';
import { describeDay } from '@/utils/describeRecords';

type WeekStripProps = { records: DayRecords; today: LocalDate };

export function WeekStrip({ records, today }: WeekStripProps): ReactNode {
  const locale = useLocale();
  return (
    <View className="flex-row">
      {summarizeDays(records, createRange(today, DAYS_PER_WEEK)).map((day) => (
        <Touchable
          key={day.date}
          aria-label={describeDay(locale, day)}
          accessibilityHint={locale.t('trends.chart.openDay')}
          hitSlop={2}
          onPress={() => router.navigate({ pathname: '/history', params: { date: day.date } })}
          className={`flex-1 rounded-2xl border py-1.5 ${day.date === today ? 'border-primary bg-card' : 'border-background bg-background'}`}
        >
          <GridText variant="caption">{locale.formatDate(day.date, 'shortWeekday')}</GridText>
          <GridText variant="subheading">{locale.formatDate(day.date, 'day')}</GridText>
          <View className="-mt-1">
            <DayMarkers day={day} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

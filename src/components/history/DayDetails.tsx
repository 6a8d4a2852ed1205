import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayEntries } from '@/components/day/DayEntries';
import { DayContextCard } from '@/components/dayContext/DayContextCard';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import type { DaySummary } from '@/domain/daySummaries';
import { useToday } from '@/hooks/useClock';
import { describeFullDate } from '@/utils/describeDates';

export function DayDetails({ day }: { day: DaySummary }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const addButton = (
    <TextButton
      icon="add"
      label={locale.t('common.add')}
      onPress={() => router.navigate({ pathname: '/entry', params: { date: day.date } })}
    />
  );
  return (
    <>
      <Card padding="list">
        <CardHeader title={describeFullDate(locale, day.date, today)} trailing={addButton} />
        <View className="-mt-2">
          <DayEntries day={day} />
        </View>
      </Card>
      <DayContextCard day={day} />
    </>
  );
}

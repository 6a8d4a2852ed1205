import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import type { DaySummary } from '@/domain/daySummaries';

import { DayContextSummary } from './DayContextSummary';

export function DayContextCard({ day: { date, dayContext } }: { day: DaySummary }): ReactNode {
  const { t } = useLocale();
  const editButton = (
    <TextButton
      icon="create-outline"
      label={t('today.contextAction')}
      onPress={() => router.navigate({ pathname: '/day-context', params: { date } })}
    />
  );
  return (
    <Card padding="list">
      <CardHeader title={t('today.contextTitle')} trailing={editButton} />
      <View className="pb-3">
        {dayContext ? (
          <DayContextSummary dayContext={dayContext} />
        ) : (
          <AppText variant="secondary">{t('today.contextEmpty')}</AppText>
        )}
      </View>
    </Card>
  );
}

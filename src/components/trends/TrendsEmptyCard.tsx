import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LogButton } from '@/components/entry/LogButton';
import { AppText } from '@/components/ui/AppText';
import { MessageCard } from '@/components/ui/MessageCard';
import { StepBar } from '@/components/ui/StepBar';
import { useLocale } from '@/context/LocaleContext';
import { MIN_TREND_ENTRIES } from '@/domain/trends/analyzeRange';

const BAR_HEIGHTS = [50, 78, 40, 92, 60, 72, 46];

export function TrendsEmptyCard({ entryCount }: { entryCount: number }): ReactNode {
  const { t } = useLocale();
  const progressText = t('common.fraction', { value: entryCount, total: MIN_TREND_ENTRIES });
  const illustration = (
    <View className="flex-row items-end gap-2 pb-1">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={index}
          style={{ height }}
          className={`w-[22px] rounded-lg border ${index < entryCount ? 'border-typical bg-typical' : 'border-dashed border-border bg-muted'}`}
        />
      ))}
    </View>
  );
  return (
    <MessageCard
      illustration={illustration}
      title={t('trends.emptyTitle')}
      body={t('trends.emptyBody')}
    >
      <View className="gap-1.5 px-6 pb-1">
        <StepBar label={progressText} completedCount={entryCount} stepCount={MIN_TREND_ENTRIES} />
        <AppText variant="secondary" aria-hidden className="text-center">
          {progressText}
        </AppText>
      </View>
      <LogButton />
    </MessageCard>
  );
}

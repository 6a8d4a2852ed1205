import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { TrendsContent } from '@/components/trends/TrendsContent';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useLocale } from '@/context/LocaleContext';
import { createRange } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useRangeAnalysis } from '@/hooks/useDiary';
import { describeRange } from '@/utils/describeDates';

const DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;

export default function TrendsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const range = createRange(useToday(), dayCount);
  const analysisQuery = useRangeAnalysis(range);
  return (
    <TabScreen
      title={t('tabs.trends')}
      subtitle={describeRange(locale, range)}
      action={
        <HeaderButton
          icon="document-text-outline"
          label={t('trends.report')}
          onPress={() => router.navigate('/report')}
        />
      }
    >
      <SegmentedControl
        label={t('trends.range')}
        options={DAY_COUNTS}
        getOptionLabel={(count) => t('units.days', { count })}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryContent query={analysisQuery}>
        {(analysis) => <TrendsContent analysis={analysis} />}
      </QueryContent>
    </TabScreen>
  );
}

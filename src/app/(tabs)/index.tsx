import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TodayContent } from '@/components/today/TodayContent';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { useLocale } from '@/context/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { useRecentRecords } from '@/hooks/useDiary';
import { describeFullDate } from '@/utils/describeDates';

export default function TodayScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const recordsQuery = useRecentRecords();
  return (
    <TabScreen
      title={t('tabs.today')}
      subtitle={describeFullDate(locale, today, today)}
      action={
        <HeaderButton
          icon="calendar-outline"
          label={t('history.title')}
          onPress={() => router.navigate('/history')}
        />
      }
    >
      <QueryContent query={recordsQuery}>
        {(records) => <TodayContent records={records} />}
      </QueryContent>
    </TabScreen>
  );
}

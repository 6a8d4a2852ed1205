import type { ReactNode } from 'react';

import { CoachMessageList } from '@/components/coach/CoachMessageList';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { useLocale } from '@/context/LocaleContext';
import { useRecentRecords } from '@/hooks/useDiary';

export default function CoachScreen(): ReactNode {
  const { t } = useLocale();
  const recordsQuery = useRecentRecords();
  return (
    <TabScreen title={t('tabs.coach')} subtitle={t('coach.subtitle')}>
      <QueryContent query={recordsQuery}>
        {(records) => <CoachMessageList records={records} />}
      </QueryContent>
    </TabScreen>
  );
}

import type { ReactNode } from 'react';

import { BackupCard } from '@/components/files/BackupCard';
import { CsvCard } from '@/components/files/CsvCard';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/context/LocaleContext';

export default function BackupScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <StackScreen title={t('backup.title')}>
      <BackupCard />
      <CsvCard />
    </StackScreen>
  );
}

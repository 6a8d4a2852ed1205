import type { ReactNode } from 'react';

import { PrivacyOverview } from '@/components/about/PrivacyOverview';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/context/LocaleContext';

export default function PrivacyScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <StackScreen title={t('privacy.title')}>
      <PrivacyOverview topics={['network', 'backups', 'files', 'reminders', 'lock', 'erase']} />
    </StackScreen>
  );
}

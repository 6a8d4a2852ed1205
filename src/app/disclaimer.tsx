import type { ReactNode } from 'react';

import { DisclaimerOverview } from '@/components/about/DisclaimerOverview';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/context/LocaleContext';

export default function DisclaimerScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <StackScreen title={t('disclaimer.title')}>
      <DisclaimerOverview />
    </StackScreen>
  );
}

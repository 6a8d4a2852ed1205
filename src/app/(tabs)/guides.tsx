import type { ReactNode } from 'react';

import { GuideListItem } from '@/components/guides/GuideListItem';
import { TabScreen } from '@/components/ui/TabScreen';
import { useLocale } from '@/context/LocaleContext';
import { GUIDE_IDS } from '@/domain/guides';

export default function GuidesScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <TabScreen title={t('tabs.guides')} subtitle={t('guides.subtitle')}>
      {GUIDE_IDS.map((guideId) => (
        <GuideListItem key={guideId} guideId={guideId} />
      ))}
    </TabScreen>
  );
}

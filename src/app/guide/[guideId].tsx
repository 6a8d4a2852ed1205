import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BristolScaleCard } from '@/components/bristol/BristolScaleCard';
import { GuideIllustration } from '@/components/guides/GuideIllustration';
import { GuideMarkdown } from '@/components/guides/GuideMarkdown';
import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Field } from '@/components/ui/Field';
import { NotFoundCard } from '@/components/ui/NotFoundCard';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/context/LocaleContext';
import { estimateReadingMinutes, GUIDES } from '@/data/guides';
import { GUIDE_IDS } from '@/domain/guides';

export default function GuideScreen(): ReactNode {
  const { t, language } = useLocale();
  const params = useLocalSearchParams();
  const guideId = GUIDE_IDS.find((candidate) => candidate === params.guideId);
  if (!guideId)
    return (
      <StackScreen title={t('tabs.guides')}>
        <NotFoundCard />
      </StackScreen>
    );

  const guide = GUIDES[language][guideId];
  return (
    <StackScreen title={guide.title}>
      <GuideIllustration guideId={guideId} />
      <Card>
        <CardHeader
          title={t('guides.keyPoints')}
          trailing={
            <Tag label={t('guides.readingTime', { count: estimateReadingMinutes(guide) })} />
          }
        />
        <BulletList items={guide.keyPoints} />
      </Card>
      {guideId === 'bristolScale' && <BristolScaleCard />}
      <GuideMarkdown markdown={guide.body} />
      <Notice icon="bulb" color="primary" title={t('guides.tryThis')} body={guide.tryThis} />
      <Field label={t('guides.sources')}>
        <AppText variant="secondary">{guide.sources}</AppText>
      </Field>
      <AppText variant="secondary" className="border-t border-border pt-3">
        {t('disclaimer.full')}
      </AppText>
    </StackScreen>
  );
}

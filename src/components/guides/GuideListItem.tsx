import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import { estimateReadingMinutes, GUIDES } from '@/data/guides';
import type { GuideId } from '@/domain/guides';
import { useLayout } from '@/hooks/useLayout';
import { joinParts } from '@/utils/text';

import { GuideIllustration } from './GuideIllustration';
import { GUIDE_STYLES } from './guideStyles';

export function GuideListItem({ guideId }: { guideId: GuideId }): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useLayout();
  const guide = GUIDES[language][guideId];
  const subtitle = joinParts([
    guide.summary,
    t('units.minutes', { value: estimateReadingMinutes(guide) }),
  ]);
  return (
    <Touchable
      aria-label={`${guide.title}, ${subtitle}`}
      onPress={() => router.navigate(`/guide/${guideId}`)}
    >
      <Card>
        {guideId === 'bristolScale' && <GuideIllustration guideId={guideId} />}
        <View className="flex-row items-center gap-3">
          {guideId !== 'bristolScale' && (
            <IconBadge {...GUIDE_STYLES[guideId]} size={isLargeText ? 'medium' : 'large'} />
          )}
          <View className="flex-1">
            <AppText variant="subheading">{guide.title}</AppText>
            <AppText variant="secondary">{subtitle}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} />
        </View>
      </Card>
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { RowLabel } from '@/components/ui/RowLabel';
import { useLocale } from '@/context/LocaleContext';
import { useLayout } from '@/hooks/useLayout';

const TILE_ICONS = [
  { name: 'stats-chart', color: 'soft' },
  { name: 'bulb', color: 'hard' },
  { name: 'book', color: 'loose' },
  { name: 'medkit', color: 'destructive' },
] as const;

export function DisclaimerOverview(): ReactNode {
  const { t } = useLocale();
  // On a small screen the disclaimer comes first, so that it is visible above "I understand".
  const { isCompact } = useLayout();
  const illustration = (
    <Illustration
      icon="leaf"
      color="primary"
      tiles={TILE_ICONS.map((icon) => (
        <Icon key={icon.name} size={26} {...icon} />
      ))}
    />
  );
  return (
    <View className="gap-4 pt-3">
      {!isCompact && illustration}
      <View>
        <AppText variant="display" role="heading">
          {t('onboarding.disclaimerTitle')}
        </AppText>
        <AppText>{t('disclaimer.full')}</AppText>
      </View>
      <RowLabel
        icon="bulb"
        color="primary"
        title={t('disclaimer.rules.title')}
        subtitle={t('disclaimer.rules.body')}
      />
      <RowLabel
        icon="medkit"
        color="primary"
        title={t('disclaimer.care.title')}
        subtitle={t('disclaimer.care.body')}
      />
      {isCompact && illustration}
    </View>
  );
}

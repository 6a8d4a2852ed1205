import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BristolScaleCard } from '@/components/bristol/BristolScaleCard';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/context/LocaleContext';

export function BristolPanel(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="gap-4 pt-2">
      <View>
        <AppText variant="display" role="heading">
          {t('onboarding.bristolTitle')}
        </AppText>
        <AppText tone="muted-foreground">{t('onboarding.bristolBody')}</AppText>
      </View>
      <BristolScaleCard />
    </View>
  );
}

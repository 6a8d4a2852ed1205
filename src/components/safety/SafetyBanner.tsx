import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import type { CareAdvice } from '@/domain/safety';
import { useLayout } from '@/hooks/useLayout';

export function SafetyBanner({ advice }: { advice: CareAdvice }): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useLayout();
  return (
    <Touchable
      onPress={() => router.navigate('/safety')}
      className="flex-row items-center gap-3 rounded-2xl bg-destructive px-4 py-2"
    >
      {!isLargeText && <Icon name="alert-circle" size={22} color="primary-foreground" />}
      <View className="flex-1">
        <AppText variant="strong" tone="primary-foreground">
          {t('safety.banner')}
        </AppText>
        <AppText variant="secondary" tone="primary-foreground">
          {t(`safety.actions.${advice.action}.title`)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="primary-foreground" />
    </Touchable>
  );
}

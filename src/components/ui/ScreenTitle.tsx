import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { AppText } from './AppText';

type ScreenTitleProps = { title: string; subtitle?: string; isLarge?: boolean };

export function ScreenTitle({ title, subtitle, isLarge }: ScreenTitleProps): ReactNode {
  const regularVariant = useLayout().isCompact ? 'heading' : 'title';
  return (
    <View className="shrink">
      <AppText variant={isLarge ? 'display' : regularVariant} role="heading">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" className="-mt-1">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

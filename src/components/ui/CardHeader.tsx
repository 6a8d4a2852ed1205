import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

type CardHeaderProps = { title: string; subtitle?: string; trailing?: ReactNode };

export function CardHeader({ title, subtitle, trailing }: CardHeaderProps): ReactNode {
  return (
    <View className="gap-0.5">
      <SplitRow>
        <AppText variant="subheading" role="heading" className="shrink">
          {title}
        </AppText>
        {trailing}
      </SplitRow>
      {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
    </View>
  );
}

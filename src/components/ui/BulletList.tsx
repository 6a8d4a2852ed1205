import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function BulletList({ items }: { items: string[] }): ReactNode {
  return (
    <View className="gap-1.5">
      {items.map((item) => (
        <View key={item} className="flex-row gap-2.5">
          <AppText aria-hidden tone="muted-foreground">
            •
          </AppText>
          <AppText className="shrink">{item}</AppText>
        </View>
      ))}
    </View>
  );
}

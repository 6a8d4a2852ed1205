import type { ReactNode } from 'react';
import { View } from 'react-native';

export function NoMovementMarker(): ReactNode {
  return <View className="h-[9px] w-[9px] rounded-full border-2 border-outline" />;
}

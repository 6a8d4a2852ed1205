import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** `fraction` is between 0 and 1. */
type ProgressBarProps = { fraction: number; color?: ColorToken };

export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="h-2.5 overflow-hidden rounded-full bg-muted">
      <View
        className={`h-full rounded-full ${fraction > 0 ? 'min-w-2.5' : 'min-w-0'}`}
        style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

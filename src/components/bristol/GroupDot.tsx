import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BristolGroup } from '@/domain/bristol';
import { useTheme } from '@/hooks/useTheme';

type GroupDotProps = { group: BristolGroup; size: number };

export function GroupDot({ group, size }: GroupDotProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[group] }}
    />
  );
}

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/utils/color';

const BORDER_OPACITY = 0.25;

type TintedViewProps = Omit<ViewProps, 'style'> & { color: ColorToken };

/** Fills with a tint of `color`. The `border` class adds an outline in the same hue. */
export function TintedView({ color, ...viewProps }: TintedViewProps): ReactNode {
  const { colors } = useTheme();
  const hex = colors[color];
  const style =
    color === 'muted-foreground'
      ? { backgroundColor: colors.muted, borderColor: colors.border }
      : { backgroundColor: createTint(hex), borderColor: createTint(hex, BORDER_OPACITY) };
  return <View style={style} {...viewProps} />;
}

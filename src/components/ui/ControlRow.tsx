import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { RowLabel, type RowLabelProps } from './RowLabel';

type ControlRowProps = RowLabelProps & {
  /** A wide control takes the badge's width in a compact layout, and a line of its own at large text. */
  isWide?: boolean;
  children?: ReactNode;
};

export function ControlRow({ isWide, children, ...labelProps }: ControlRowProps): ReactNode {
  const { isCompact, isLargeText } = useLayout();
  return (
    <View className={`gap-2 py-2.5 ${isWide && isLargeText ? '' : 'flex-row items-center'}`}>
      <RowLabel {...labelProps} icon={isWide && isCompact ? undefined : labelProps.icon} />
      {children}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { RowLabel, type RowLabelProps } from './RowLabel';

type ControlRowProps = RowLabelProps & {
  /** A wide control moves below its label in a compact layout. */
  isWide?: boolean;
  children?: ReactNode;
};

export function ControlRow({ isWide, children, ...labelProps }: ControlRowProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View className={`gap-2 py-2.5 ${isWide && isCompact ? '' : 'flex-row items-center'}`}>
      <RowLabel {...labelProps} />
      {children}
    </View>
  );
}

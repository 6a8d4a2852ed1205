import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Puts its children at opposite ends of a row, and wraps them when they do not fit. */
export function SplitRow({ className = '', ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 ${className}`}
      {...viewProps}
    />
  );
}

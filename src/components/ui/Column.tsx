import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The single content column, centred on wide windows. */
export function Column({ className = '', ...viewProps }: ViewProps): ReactNode {
  return (
    <View className={`w-full max-w-column gap-3 self-center px-4 ${className}`} {...viewProps} />
  );
}

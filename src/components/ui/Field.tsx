import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { SplitRow } from './SplitRow';

type FieldProps = {
  label: string;
  trailing?: ReactNode;
  errorMessage?: string;
  className?: string;
  children: ReactNode;
};

export function Field({
  label,
  trailing,
  errorMessage,
  className = '',
  children,
}: FieldProps): ReactNode {
  return (
    <View className={`gap-2 pt-1 ${className}`}>
      <SplitRow>
        <AppText variant="label" role="heading">
          {label}
        </AppText>
        {trailing}
      </SplitRow>
      {children}
      <ErrorText message={errorMessage} />
    </View>
  );
}

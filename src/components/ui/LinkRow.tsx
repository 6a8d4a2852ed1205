import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { joinParts } from '@/utils/text';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';

type LinkRowProps = RowLabelProps & { value?: string; isBusy?: boolean; onPress: () => void };

export function LinkRow({ value, isBusy, onPress, ...labelProps }: LinkRowProps): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { title, subtitle } = labelProps;
  return (
    <Touchable
      aria-label={joinParts([title, subtitle, value], ', ')}
      aria-busy={isBusy}
      onPress={onPress}
      className="flex-row items-center gap-2 py-2.5"
    >
      <RowLabel {...labelProps} subtitle={isCompact ? joinParts([subtitle, value]) : subtitle} />
      {value && !isCompact ? <AppText variant="secondary">{value}</AppText> : null}
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="chevron-forward" size={18} />
      )}
    </Touchable>
  );
}

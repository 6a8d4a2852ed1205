import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { uncapitalizeText } from '@/utils/text';

import { IconButton } from './IconButton';

type StepperProps = {
  name: string;
  /** Null means "Not recorded". */
  value: number | null;
  valueText: string;
  maximum: number;
  step?: number;
  /** Allows a step down from 0 to null. */
  isNullable?: boolean;
  onChange: (value: number | null) => void;
  /** Displays the value. */
  children: ReactNode;
};

export function Stepper({
  name,
  value,
  valueText,
  maximum,
  step = 1,
  isNullable,
  onChange,
  children,
}: StepperProps): ReactNode {
  const { t } = useLocale();
  const { haptics } = useServices();
  const count = value ?? 0;

  function changeValue(nextValue: number | null): void {
    haptics.playSelection();
    onChange(nextValue);
  }

  return (
    <View className="flex-row items-center justify-between gap-1">
      <IconButton
        icon="remove"
        valueText={valueText}
        label={t('common.decrease', { name: uncapitalizeText(name) })}
        repeatsWhenHeld
        isDisabled={isNullable ? value === null : count === 0}
        onPress={() => changeValue(count === 0 ? null : Math.max(0, count - step))}
      />
      {children}
      <IconButton
        icon="add"
        valueText={valueText}
        variant="tinted"
        label={t('common.increase', { name: uncapitalizeText(name) })}
        repeatsWhenHeld
        isDisabled={count >= maximum}
        onPress={() => changeValue(Math.min(maximum, count + step))}
      />
    </View>
  );
}

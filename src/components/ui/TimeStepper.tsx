import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleContext';

import { IconButton } from './IconButton';

const UNIT_ICONS = {
  Day: { previous: 'chevron-back', next: 'chevron-forward' },
  Minute: { previous: 'remove', next: 'add' },
} as const;

type TimeStepperProps = {
  unit: keyof typeof UNIT_ICONS;
  valueText: string;
  hasNext?: boolean;
  onStep: (step: 1 | -1) => void;
  /** Displays the value. */
  children: ReactNode;
};

export function TimeStepper({
  unit,
  valueText,
  hasNext = true,
  onStep,
  children,
}: TimeStepperProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={UNIT_ICONS[unit].previous}
        label={t(`time.previous${unit}`)}
        valueText={valueText}
        repeatsWhenHeld
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon={UNIT_ICONS[unit].next}
        label={t(`time.next${unit}`)}
        valueText={valueText}
        repeatsWhenHeld
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

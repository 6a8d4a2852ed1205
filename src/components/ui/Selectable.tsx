import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { useServices } from '@/context/ServicesContext';

import { Touchable } from './Touchable';

type SelectableProps = Omit<PressableProps, 'onPress' | 'role'> & {
  role: 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
  onPress: () => void;
};

/** A Touchable that reports its selection state and plays the selection haptic. */
export function Selectable({ isSelected, onPress, ...pressableProps }: SelectableProps): ReactNode {
  const { haptics } = useServices();
  return (
    <Touchable
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      {...pressableProps}
    />
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/layout';

import { Icon } from './Icon';
import { Selectable } from './Selectable';

const THUMB_TRAVEL = 20;

type ToggleProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** Unlike the native Switch, this moves only when `value` changes and has a target of 44 points. */
export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Selectable
      role="switch"
      aria-label={label}
      isSelected={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="justify-center"
    >
      <View
        className={`w-[50px] items-start rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-outline'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
            {value && <Icon name="checkmark" size={14} color="primary" />}
          </View>
        </Animated.View>
      </View>
    </Selectable>
  );
}

import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Selectable } from './Selectable';

type SegmentedControlProps<Value> = {
  label: string;
  /** At a font scale of 1. Without it, the control fills the available width. */
  segmentWidth?: number;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  segmentWidth,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { cardShadow } = useTheme();
  const { fontScale } = useWindowDimensions();
  const optionCount = options.length;
  const isVertical = useLayout().isLargeText && optionCount > 2;
  const selectedIndex = options.indexOf(value);

  const animatedIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: ANIMATION_DURATION_MS }),
  );
  const thumbStyle = useAnimatedStyle(() => {
    const offset = `${(animatedIndex.get() * 100) / optionCount}%` as const;
    const size = `${100 / optionCount}%` as const;
    return isVertical
      ? { left: 0, width: '100%', top: offset, height: size }
      : { left: offset, width: size, top: 0, height: '100%' };
  });

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{ width: segmentWidth && segmentWidth * optionCount * fontScale }}
      className="max-w-full rounded-[14px] border border-border bg-muted"
    >
      {/* Yoga resolves a percentage correctly only against a parent of definite size. */}
      <View className="absolute inset-0">
        <Animated.View style={[{ padding: 3 }, thumbStyle]}>
          <View
            style={cardShadow}
            className="flex-1 rounded-[10px] border border-primary/30 bg-card"
          />
        </Animated.View>
      </View>
      <View className={isVertical ? '' : 'flex-row'}>
        {options.map((option) => (
          <Selectable
            key={String(option)}
            role="radio"
            aria-label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            className={`items-center justify-center px-1 ${isVertical ? 'py-1' : 'flex-1'}`}
          >
            <AppText
              variant="action"
              tone={option === value ? 'primary' : 'muted-foreground'}
              className="text-center"
            >
              {getOptionLabel(option)}
            </AppText>
          </Selectable>
        ))}
      </View>
    </View>
  );
}

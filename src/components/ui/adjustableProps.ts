import type { ViewProps } from 'react-native';

/** Makes a view one screen-reader element whose value changes with a swipe up or down. */
export function createAdjustableProps(
  label: string,
  valueText: string,
  onStep: (step: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

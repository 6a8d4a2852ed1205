import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Draws a divider between adjacent children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={index === 0 ? '' : 'border-t border-border'}>
            {child}
          </View>
        ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A Pressable with the app's press feedback and minimum height. */
export function Touchable({ className = '', ...pressableProps }: PressableProps): ReactNode {
  const opacityClass = pressableProps.disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      className={`min-h-11 active:opacity-60 ${opacityClass} ${className}`}
      {...pressableProps}
    />
  );
}

import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const REPEAT_INTERVAL_MS = 110;

const VARIANTS = {
  muted: { className: 'border border-border bg-muted', color: 'foreground' },
  tinted: { className: 'border border-primary/25 bg-primary/10', color: 'primary' },
  plain: { className: '', color: 'foreground' },
} as const;

type IconButtonProps = {
  icon: IconName;
  label: string;
  /** The value that the button changes, which a screen reader speaks after each press. */
  valueText?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  repeatsWhenHeld?: boolean;
};

export function IconButton({
  icon,
  label,
  valueText,
  onPress,
  variant = 'muted',
  isDisabled,
  repeatsWhenHeld,
}: IconButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  // A button that becomes disabled while held does not always receive onPressOut.
  if (isHeld && isDisabled) setIsHeld(false);

  const repeatPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isHeld) return;
    repeatPress();
    const intervalId = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={repeatsWhenHeld ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

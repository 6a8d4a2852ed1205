import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', tone: 'primary-foreground' },
  secondary: { className: 'border-border bg-muted', tone: 'foreground' },
  destructive: { className: 'border-destructive bg-destructive', tone: 'primary-foreground' },
  destructiveOutline: { className: 'border-destructive/30', tone: 'destructive' },
} satisfies Record<string, { className: string; tone: TextTone }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { className, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-2xl border px-4 py-[13px] ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} color={tone} />
      )}
      <AppText variant="subheading" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

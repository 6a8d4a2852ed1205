import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type HeaderButtonProps = { label: string; icon: IconName; onPress: () => void };

export function HeaderButton({ label, icon, onPress }: HeaderButtonProps): ReactNode {
  const { cardShadow } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={cardShadow}
      className="flex-row items-center gap-2 rounded-xl bg-card px-3.5"
    >
      <Icon name={icon} size={18} color="foreground" />
      <AppText variant="action">{label}</AppText>
    </Touchable>
  );
}

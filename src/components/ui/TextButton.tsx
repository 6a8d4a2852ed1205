import type { ReactNode } from 'react';

import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type TextButtonProps = { label: string; onPress: () => void; icon?: IconName; tone?: TextTone };

export function TextButton({ label, onPress, icon, tone = 'primary' }: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-w-11 max-w-full flex-row items-center gap-1.5"
    >
      {icon && <Icon name={icon} size={18} color={tone} />}
      <AppText variant="action" tone={tone} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

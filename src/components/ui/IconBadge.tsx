import type { ReactNode } from 'react';

import type { ColorToken } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { TintedView } from './TintedView';

const SIZES = {
  small: { className: 'h-7 w-7 rounded-[10px]', iconSize: 15 },
  medium: { className: 'h-9 w-9 rounded-xl', iconSize: 18 },
  large: { className: 'h-14 w-14 rounded-2xl', iconSize: 26 },
};

export type BadgeStyle = { icon: IconName; color: ColorToken };

type IconBadgeProps = BadgeStyle & { size?: keyof typeof SIZES };

export function IconBadge({ icon, color, size = 'medium' }: IconBadgeProps): ReactNode {
  const { className, iconSize } = SIZES[size];
  return (
    <TintedView color={color} className={`items-center justify-center border ${className}`}>
      <Icon name={icon} size={iconSize} color={color} />
    </TintedView>
  );
}

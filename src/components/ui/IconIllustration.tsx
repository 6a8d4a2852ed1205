import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import type { BadgeStyle } from './IconBadge';
import { Illustration } from './Illustration';

type IconIllustrationProps = BadgeStyle & { tileIcons: IconName[] };

export function IconIllustration({ icon, color, tileIcons }: IconIllustrationProps): ReactNode {
  const tiles = tileIcons.map((name) => <Icon key={name} name={name} size={26} color={color} />);
  return <Illustration icon={icon} color={color} tiles={tiles} />;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge, type BadgeStyle } from './IconBadge';
import { IconIllustration } from './IconIllustration';

export type MessageProps = Partial<BadgeStyle> & {
  /** Turns the badge into an illustration with these icons around it. */
  tileIcons?: IconName[];
  /** Displayed when `icon` is not set. */
  illustration?: ReactNode;
  title: string;
  body?: string;
  children?: ReactNode;
};

/** A centred badge, title and body, with actions below. */
export function Message({
  icon,
  color = 'primary',
  tileIcons,
  illustration,
  title,
  body,
  children,
}: MessageProps): ReactNode {
  function renderImage(): ReactNode {
    if (!icon) return illustration;
    if (tileIcons) return <IconIllustration icon={icon} color={color} tileIcons={tileIcons} />;
    return <IconBadge icon={icon} color={color} size="large" />;
  }

  return (
    <View className="gap-3">
      <View className="items-center">{renderImage()}</View>
      <View className="gap-1 pb-1">
        <AppText variant="heading" role="heading" className="text-center">
          {title}
        </AppText>
        {body ? (
          <AppText tone="muted-foreground" className="text-center">
            {body}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

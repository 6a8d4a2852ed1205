import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge, type BadgeStyle } from './IconBadge';

export type MessageProps = Partial<BadgeStyle> & {
  /** Displayed in place of a badge. */
  illustration?: ReactNode;
  title: string;
  body?: string;
  children?: ReactNode;
};

/** A centred badge, title and body, with actions below. */
export function Message({
  icon,
  color = 'primary',
  illustration,
  title,
  body,
  children,
}: MessageProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="items-center">
        {icon ? <IconBadge icon={icon} color={color} size="large" /> : illustration}
      </View>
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

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { BadgeStyle } from './IconBadge';
import { TintedView } from './TintedView';

type NoticeProps = Partial<BadgeStyle> & { title?: string; body: string; children?: ReactNode };

export function Notice({
  icon = 'information-circle',
  color = 'muted-foreground',
  title,
  body,
  children,
}: NoticeProps): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <TintedView
      color={color}
      className={`gap-2.5 rounded-2xl border p-3.5 ${isLargeText ? '' : 'flex-row'}`}
    >
      <Icon name={icon} color={color} />
      <View className="shrink gap-0.5">
        {title ? <AppText variant="strong">{title}</AppText> : null}
        <AppText>{body}</AppText>
        {children}
      </View>
    </TintedView>
  );
}

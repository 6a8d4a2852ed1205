import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { AppText, type TextTone } from './AppText';
import { IconBadge, type BadgeStyle } from './IconBadge';

export type RowLabelProps = Partial<BadgeStyle> & {
  title: string;
  subtitle?: string;
  tone?: TextTone;
};

/** The badge is omitted at large text sizes, where the words need its width. */
export function RowLabel({
  icon,
  color = 'muted-foreground',
  title,
  subtitle,
  tone,
}: RowLabelProps): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {icon && !isLargeText && <IconBadge icon={icon} color={color} />}
      <View className="shrink">
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
    </View>
  );
}

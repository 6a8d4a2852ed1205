import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge, type BadgeStyle } from '@/components/ui/IconBadge';
import { useLayout } from '@/hooks/useLayout';
import { joinParts, MISSING_VALUE } from '@/utils/text';

type FigureTileProps = BadgeStyle & {
  label: string;
  value: string | null;
  details: (string | null)[];
};

export function FigureTile({ label, value, details, ...badge }: FigureTileProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View className={`p-1.5 ${isCompact ? 'w-full' : 'w-1/2'}`}>
      <Card accessible className="grow">
        <View>
          <AppText variant="label">{label}</AppText>
          <View className="flex-row items-center justify-between gap-1 py-0.5">
            <AppText variant="title" className="shrink">
              {value ?? MISSING_VALUE}
            </AppText>
            <IconBadge {...badge} size="small" />
          </View>
          <AppText variant="caption">{joinParts(details, '\n')}</AppText>
        </View>
      </Card>
    </View>
  );
}

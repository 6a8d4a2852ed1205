import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ColorToken } from '@/constants/theme';
import { useLocale } from '@/context/LocaleContext';
import { useLayout } from '@/hooks/useLayout';

type CountBar = { label: string; count: number; color?: ColorToken; icon?: ReactNode };

type CountBarsCardProps = { title: string; subtitle?: string; bars: CountBar[] };

export function CountBarsCard({ title, subtitle, bars }: CountBarsCardProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { isCompact, isLargeText } = useLayout();
  const labelWidthClass = isCompact ? 'w-1/2' : 'w-2/5';
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  return (
    <Card>
      <CardHeader title={title} subtitle={subtitle} />
      {bars.map(({ label, count, color, icon }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${t('units.entries', { count })}`}
          className={isLargeText ? '' : 'flex-row items-center gap-2'}
        >
          <View className={`flex-row items-center gap-2 ${isLargeText ? '' : labelWidthClass}`}>
            {icon}
            <AppText variant="secondary" tone="foreground" className="shrink">
              {label}
            </AppText>
          </View>
          <View className={`flex-row items-center gap-2 ${isLargeText ? '' : 'flex-1'}`}>
            <View className="flex-1">
              <ProgressBar fraction={count / maxCount} color={color} />
            </View>
            <AppText
              variant="secondary"
              tone="foreground"
              className={`text-right font-semibold ${isLargeText ? 'min-w-14' : 'min-w-7'}`}
            >
              {formatNumber(count)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

import { memo, useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { BRISTOL_GROUPS } from '@/domain/bristol';
import type { DailyCount } from '@/domain/trends/distributions';
import { useTheme } from '@/hooks/useTheme';
import { layoutStackedBars, type PlotSize } from '@/utils/chartLayout';

const SEGMENT_GAP = 1.5;
const MAX_CORNER_RADIUS = 5;

type ChartBarsProps = PlotSize & { dailyCounts: DailyCount[] };

export const ChartBars = memo(function ChartBars({
  dailyCounts,
  ...plotSize
}: ChartBarsProps): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withTiming(1, { duration: ANIMATION_DURATION_MS })), [scale]);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  const stacks = dailyCounts.map((day) =>
    BRISTOL_GROUPS.map((group) => ({ group, count: day[`${group}Count`] })),
  );
  return (
    <Animated.View style={[{ transformOrigin: 'bottom' }, growStyle]}>
      <Svg width={plotSize.width} height={plotSize.height}>
        {layoutStackedBars(stacks, plotSize).map(({ group, x, y, width, height }, index) => (
          <Rect
            key={index}
            x={x}
            y={y}
            width={width}
            height={height - SEGMENT_GAP}
            rx={Math.min(width / 2, MAX_CORNER_RADIUS)}
            fill={colors[group]}
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

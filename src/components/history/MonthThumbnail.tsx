import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useLocale } from '@/context/LocaleContext';
import { listMonthWeeks, type YearMonth } from '@/domain/calendar';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { getDayGroup, type DaySummary } from '@/domain/daySummaries';
import { hasRedFlag } from '@/domain/symptoms';
import { useTheme } from '@/hooks/useTheme';

const CELL_PITCH = 10;
const CELL_SIZE = 8;
const WIDTH = DAYS_PER_WEEK * CELL_PITCH;
const HEIGHT = 6 * CELL_PITCH;

type MonthThumbnailProps = { month: YearMonth; days: DaySummary[] };

export function MonthThumbnail({ month, days }: MonthThumbnailProps): ReactNode {
  const { firstWeekday } = useLocale();
  const { colors } = useTheme();
  const cells = listMonthWeeks(month, firstWeekday).flat();

  function renderDay(day: DaySummary): ReactNode {
    const cellIndex = cells.indexOf(day.date);
    const centerX = ((cellIndex % DAYS_PER_WEEK) + 0.5) * CELL_PITCH;
    const centerY = (Math.floor(cellIndex / DAYS_PER_WEEK) + 0.5) * CELL_PITCH;
    const radius = CELL_SIZE / 2;
    if (day.isNoMovement) {
      return (
        <Circle
          key={day.date}
          cx={centerX}
          cy={centerY}
          r={radius - 1.5}
          fill="none"
          stroke={colors.outline}
          strokeWidth={1.5}
        />
      );
    }
    if (day.entries.some(hasRedFlag)) {
      return (
        <Circle key={day.date} cx={centerX} cy={centerY} r={radius} fill={colors.destructive} />
      );
    }
    return (
      <Rect
        key={day.date}
        x={centerX - radius}
        y={centerY - radius}
        width={CELL_SIZE}
        height={CELL_SIZE}
        rx={2}
        fill={colors[getDayGroup(day) ?? 'muted']}
      />
    );
  }

  return (
    <View style={{ aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {days.map(renderDay)}
      </Svg>
    </View>
  );
}

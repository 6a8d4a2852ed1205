import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { GridText } from '@/components/ui/GridText';
import { useLocale } from '@/context/LocaleContext';
import { DAYS_PER_WEEK, type DateRange } from '@/domain/dates';
import { getMaxDailyTotal, type DailyCount } from '@/domain/trends/distributions';
import { createCountAxis, listDateTicks } from '@/utils/chartLayout';

import { ChartBars } from './ChartBars';

const PLOT_HEIGHT = 132;
const TICK_ROW_HEIGHT = 24;

type DailyChartProps = {
  range: DateRange;
  dailyCounts: DailyCount[];
  selectedIndex: number | null;
  /** `index` can be outside `dailyCounts` when a drag leaves the plot. */
  onSelect: (index: number) => void;
};

export function DailyChart({
  range,
  dailyCounts,
  selectedIndex,
  onSelect,
}: DailyChartProps): ReactNode {
  const { formatDate } = useLocale();
  const [plotWidth, setPlotWidth] = useState(0);
  const { maxCount, ticks } = createCountAxis(getMaxDailyTotal(dailyCounts));
  const columnWidth = plotWidth / dailyCounts.length;

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    onSelect(Math.floor(nativeEvent.locationX / columnWidth));
  }

  return (
    <View className="mt-2 gap-1.5">
      {ticks.map((tick) => (
        <View
          key={tick}
          style={{
            top: PLOT_HEIGHT * (1 - tick / maxCount) - TICK_ROW_HEIGHT / 2,
            height: TICK_ROW_HEIGHT,
          }}
          className="absolute inset-x-0 flex-row items-center gap-1"
        >
          <GridText variant="caption" className="w-5">
            {tick}
          </GridText>
          <View className="h-px flex-1 bg-border" />
        </View>
      ))}
      <View
        testID="daily-chart-plot"
        style={{ height: PLOT_HEIGHT }}
        className="ml-6"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
      >
        {/* locationX is relative to the touched view, so the children must not receive touches. */}
        <View style={{ pointerEvents: 'none' }}>
          {selectedIndex !== null && (
            <View
              style={{ left: selectedIndex * columnWidth, width: columnWidth }}
              className="absolute -inset-y-1 rounded-lg bg-foreground/15"
            />
          )}
          <ChartBars
            dailyCounts={dailyCounts}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxCount={maxCount}
          />
        </View>
      </View>
      <View className="ml-6 flex-row justify-between">
        {dailyCounts.length === DAYS_PER_WEEK
          ? dailyCounts.map(({ date }) => (
              <GridText key={date} variant="caption" className="flex-1">
                {formatDate(date, 'shortWeekday')}
              </GridText>
            ))
          : listDateTicks(range).map((date) => (
              <GridText key={date} variant="caption">
                {formatDate(date, 'shortDayMonth')}
              </GridText>
            ))}
      </View>
    </View>
  );
}

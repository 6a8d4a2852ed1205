import { addDays, countDays, type DateRange, type LocalDate } from '@/domain/dates';

/** `maxCount` is the count at the top of the plot. */
export type PlotSize = { width: number; height: number; maxCount: number };

type Segment<Group> = { group: Group; x: number; y: number; width: number; height: number };

const MAX_TICK_INTERVALS = 4;
const MIN_AXIS_COUNT = 2;
const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 26;

/** Returns an axis that covers `largestCount`, with whole-number ticks in ascending order. */
export function createCountAxis(largestCount: number): { maxCount: number; ticks: number[] } {
  const coveredCount = Math.max(largestCount, MIN_AXIS_COUNT);
  const step = Math.ceil(coveredCount / MAX_TICK_INTERVALS);
  const intervalCount = Math.ceil(coveredCount / step);
  return {
    maxCount: intervalCount * step,
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => index * step),
  };
}

/** Returns the first, middle and last date of `range`. */
export function listDateTicks(range: DateRange): LocalDate[] {
  const middleDate = addDays(range.startDate, Math.floor(countDays(range) / 2));
  return [...new Set([range.startDate, middleDate, range.endDate])];
}

/** Returns one rectangle per non-zero count. Each stack is drawn bottom-up in its own column. */
export function layoutStackedBars<Group>(
  stacks: { group: Group; count: number }[][],
  plot: PlotSize,
): Segment<Group>[] {
  const columnWidth = plot.width / stacks.length;
  const width = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const segments: Segment<Group>[] = [];
  stacks.forEach((stack, columnIndex) => {
    const x = columnIndex * columnWidth + (columnWidth - width) / 2;
    let y = plot.height;
    for (const { group, count } of stack) {
      const height = (count * plot.height) / plot.maxCount;
      y -= height;
      if (count > 0) segments.push({ group, x, y, width, height });
    }
  });
  return segments;
}

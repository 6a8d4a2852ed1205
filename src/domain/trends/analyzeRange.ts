import { getPrecedingRange, type DateRange, type LocalDate } from '../dates';
import { summarizeDays } from '../daySummaries';
import type { LogDataset } from '../records';
import { computeTrends, type Trends } from './computeTrends';
import { analyzePatterns, type PatternAnalysis } from './detectPatterns';
import { computeKeyFigures, type KeyFigures } from './keyFigures';

export const MIN_TREND_ENTRIES = 3;

/** Everything that the Trends screen displays. */
export type RangeAnalysis = Pick<LogDataset, 'personalInputs'> & {
  range: DateRange;
  trends: Trends;
  patternAnalysis: PatternAnalysis;
  /** Null when the preceding range has fewer than MIN_TREND_ENTRIES entries. */
  precedingFigures: KeyFigures | null;
  noMovementDates: LocalDate[];
};

/** `dataset` must cover `range` and the range of equal length before it. */
export function analyzeRange(dataset: LogDataset, range: DateRange): RangeAnalysis {
  const precedingFigures = computeKeyFigures(summarizeDays(dataset, getPrecedingRange(range)));
  return {
    range,
    trends: computeTrends(dataset, range),
    patternAnalysis: analyzePatterns(dataset, range),
    precedingFigures: precedingFigures.entryCount >= MIN_TREND_ENTRIES ? precedingFigures : null,
    noMovementDates: dataset.dayContexts
      .filter(({ noMovement }) => noMovement)
      .map(({ date }) => date),
    personalInputs: dataset.personalInputs,
  };
}

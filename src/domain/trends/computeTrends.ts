import type { DateRange } from '../dates';
import { summarizeDays } from '../daySummaries';
import type { LogDataset } from '../records';
import { compareFactors, type FactorComparison } from './compareFactors';
import {
  countGroups,
  countSymptoms,
  countTimesOfDay,
  countTypes,
  type DailyCount,
  type SymptomCount,
  type TimeOfDayCount,
  type TypeCount,
} from './distributions';
import { extractFactors } from './factors';
import { computeKeyFigures, type KeyFigures } from './keyFigures';

export type Trends = KeyFigures & {
  /** Every date in the range, ascending. */
  dailyCounts: DailyCount[];
  typeCounts: TypeCount[];
  timeOfDayCounts: TimeOfDayCount[];
  symptomCounts: SymptomCount[];
  factorComparisons: FactorComparison[];
};

export function computeTrends(dataset: LogDataset, range: DateRange): Trends {
  const days = summarizeDays(dataset, range);
  const entries = days.flatMap((day) => day.entries);
  return {
    ...computeKeyFigures(days),
    dailyCounts: days.map(countGroups),
    typeCounts: countTypes(entries),
    timeOfDayCounts: countTimesOfDay(entries),
    symptomCounts: countSymptoms(entries),
    factorComparisons: compareFactors(extractFactors(dataset, days), days),
  };
}

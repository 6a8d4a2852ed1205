import { isHardOrLoose } from '../bristol';
import { computeMean } from '../collections';
import type { DaySummary } from '../daySummaries';
import type { Factor } from './factors';

export type FactorComparison = {
  factorId: string;
  hardOrLooseMean: number | null;
  otherDaysMean: number | null;
  hardOrLooseDayCount: number;
  otherDayCount: number;
};

const MIN_COMPARISON_DAYS = 5;

/** Compares each factor's mean on days with a type 1–2 or 6–7 entry against all other days. */
export function compareFactors(factors: Factor[], days: DaySummary[]): FactorComparison[] {
  const isHardOrLooseDay = days.map((day) => day.entries.some(isHardOrLoose));

  return factors.flatMap(({ factorId, values }) => {
    const hardOrLooseValues: number[] = [];
    const otherValues: number[] = [];
    values.forEach((value, dayIndex) => {
      if (value === null) return;
      if (isHardOrLooseDay[dayIndex]) hardOrLooseValues.push(value);
      else otherValues.push(value);
    });
    if (hardOrLooseValues.length + otherValues.length < MIN_COMPARISON_DAYS) return [];
    return {
      factorId,
      hardOrLooseMean: computeMean(hardOrLooseValues),
      otherDaysMean: computeMean(otherValues),
      hardOrLooseDayCount: hardOrLooseValues.length,
      otherDayCount: otherValues.length,
    };
  });
}

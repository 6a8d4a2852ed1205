import { errorFunction, sampleCorrelation } from 'simple-statistics';

/** One element per consecutive date; null where no value exists. */
export type DailySeries = (number | null)[];
export type PairedValues = { xValues: number[]; yValues: number[] };

const MIN_AUTOCORRELATION_PAIRS = 3;
/** Keeps the test statistic finite for a perfect correlation. */
const MIN_UNEXPLAINED_SHARE = 1e-6;

/** Pairs each value of `xSeries` with the value of `ySeries` that is `lagDays` later. */
export function pairSeries(
  xSeries: DailySeries,
  ySeries: DailySeries,
  lagDays: number,
): PairedValues {
  const xValues: number[] = [];
  const yValues: number[] = [];
  xSeries.forEach((x, index) => {
    const y = ySeries[index + lagDays] ?? null;
    if (x === null || y === null) return;
    xValues.push(x);
    yValues.push(y);
  });
  return { xValues, yValues };
}

/** Returns Pearson's r, or 0 when either variable is constant. */
export function computeCorrelation({ xValues, yValues }: PairedValues): number {
  const correlation = sampleCorrelation(xValues, yValues);
  return Number.isFinite(correlation) ? correlation : 0;
}

/** Returns the lag-1 autocorrelation, floored at 0 so that it never increases a sample size. */
export function computeAutocorrelation(series: DailySeries): number {
  const pairs = pairSeries(series, series, 1);
  if (pairs.xValues.length < MIN_AUTOCORRELATION_PAIRS) return 0;
  return Math.max(0, computeCorrelation(pairs));
}

/** Bartlett's approximation of the number of independent pairs in two AR(1) series. */
export function computeEffectiveSampleSize(
  pairCount: number,
  xAutocorrelation: number,
  yAutocorrelation: number,
): number {
  const product = xAutocorrelation * yAutocorrelation;
  return (pairCount * (1 - product)) / (1 + product);
}

/**
 * Two-sided p-value of a correlation, by the likelihood-ratio test with Bartlett's correction.
 * Fisher's z understates small p-values at the sample sizes of a 30-day diary.
 */
export function computePValue(correlation: number, sampleSize: number): number {
  const unexplainedShare = Math.max(1 - correlation ** 2, MIN_UNEXPLAINED_SHARE);
  const zScore = Math.sqrt(Math.max(0, sampleSize - 2.5) * -Math.log(unexplainedShare));
  // cumulativeStdNormalProbability uses a table that ends at p = 0.002, above the corrected level.
  return 1 - errorFunction(zScore / Math.SQRT2);
}

import { max, mean, median, min } from 'simple-statistics';

import { computeMean } from '../collections';
import type { DateRange } from '../dates';
import { summarizeDays } from '../daySummaries';
import type { LogDataset } from '../records';
import {
  computeAutocorrelation,
  computeCorrelation,
  computeEffectiveSampleSize,
  computePValue,
  pairSeries,
  type DailySeries,
  type PairedValues,
} from './correlation';
import { extractFactors, type Factor } from './factors';

/** The days on which a factor was between `minValue` and `maxValue`. */
export type FactorLevel = {
  minValue: number;
  maxValue: number;
  meanBristolType: number;
  dayCount: number;
};

export type Pattern = {
  factorId: string;
  lagDays: number;
  /** The change in stool form as the factor rises. */
  direction: 'looser' | 'harder';
  lowLevel: FactorLevel;
  highLevel: FactorLevel;
};

export type PatternAnalysis = {
  /** Strongest first, at most one per factor. */
  patterns: Pattern[];
  /** The factor and lag combinations that had enough data to be tested. */
  testCount: number;
};

type TestResult = { pattern: Pattern; correlation: number; pValue: number };

const LAG_DAYS = [0, 1];
const MIN_DAYS_PER_LEVEL = 5;
const MIN_PAIRED_DAYS = 2 * MIN_DAYS_PER_LEVEL;
const SIGNIFICANCE_LEVEL = 0.05;

export function detectPatterns(dataset: LogDataset, range: DateRange): Pattern[] {
  return analyzePatterns(dataset, range).patterns;
}

/** Tests each factor against the daily mean Bristol type, with Bonferroni correction. */
export function analyzePatterns(dataset: LogDataset, range: DateRange): PatternAnalysis {
  const days = summarizeDays(dataset, range);
  const meanTypes = days.map((day) => computeMean(day.entries.map((entry) => entry.bristolType)));
  const typeAutocorrelation = computeAutocorrelation(meanTypes);
  const results = extractFactors(dataset, days).flatMap((factor) =>
    testFactor(factor, meanTypes, typeAutocorrelation),
  );

  const significantPatterns = results
    .filter((result) => result.pValue < SIGNIFICANCE_LEVEL / results.length)
    .filter(hasConsistentMeans)
    .sort((a, b) => Math.abs(b.correlation) - Math.abs(a.correlation))
    .map((result) => result.pattern);
  const patterns = significantPatterns.filter(
    (pattern) =>
      pattern === significantPatterns.find(({ factorId }) => factorId === pattern.factorId),
  );
  return { patterns, testCount: results.length };
}

function testFactor(
  { factorId, values }: Factor,
  meanTypes: DailySeries,
  typeAutocorrelation: number,
): TestResult[] {
  const factorAutocorrelation = computeAutocorrelation(values);
  return LAG_DAYS.flatMap((lagDays) => {
    const pairs = pairSeries(values, meanTypes, lagDays);
    const levels = splitAtMedian(pairs);
    if (!levels) return [];

    const correlation = computeCorrelation(pairs);
    const sampleSize = computeEffectiveSampleSize(
      pairs.xValues.length,
      factorAutocorrelation,
      typeAutocorrelation,
    );
    return {
      pattern: { factorId, lagDays, direction: correlation > 0 ? 'looser' : 'harder', ...levels },
      correlation,
      pValue: computePValue(correlation, sampleSize),
    };
  });
}

/** Returns null for a factor that is recorded too seldom, constant or rarely used. */
function splitAtMedian(pairs: PairedValues): Pick<Pattern, 'lowLevel' | 'highLevel'> | null {
  const { xValues } = pairs;
  if (xValues.length < MIN_PAIRED_DAYS) return null;

  // Days exactly at the median join the smaller level.
  const medianValue = median(xValues);
  const belowCount = xValues.filter((value) => value < medianValue).length;
  const aboveCount = xValues.filter((value) => value > medianValue).length;
  const isHigh = xValues.map((value) =>
    value === medianValue ? aboveCount < belowCount : value > medianValue,
  );

  const lowLevel = summarizeLevel(pairs, (_, index) => !isHigh[index]);
  const highLevel = summarizeLevel(pairs, (_, index) => isHigh[index] === true);
  return lowLevel && highLevel && { lowLevel, highLevel };
}

function summarizeLevel(
  { xValues, yValues }: PairedValues,
  isInLevel: (value: number, index: number) => boolean,
): FactorLevel | null {
  const factorValues = xValues.filter(isInLevel);
  if (factorValues.length < MIN_DAYS_PER_LEVEL) return null;
  return {
    minValue: min(factorValues),
    maxValue: max(factorValues),
    meanBristolType: mean(yValues.filter(isInLevel)),
    dayCount: factorValues.length,
  };
}

/** False when outliers give the correlation a sign that the two displayed means contradict. */
function hasConsistentMeans({ pattern, correlation }: TestResult): boolean {
  const difference = pattern.highLevel.meanBristolType - pattern.lowLevel.meanBristolType;
  return Math.sign(difference) === Math.sign(correlation);
}

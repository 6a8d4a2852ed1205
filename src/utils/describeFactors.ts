import type { PersonalInput, WaterUnit } from '@/domain/records';
import { convertGlasses } from '@/domain/settings';
import type { FactorComparison } from '@/domain/trends/compareFactors';
import type { FactorLevel, Pattern } from '@/domain/trends/detectPatterns';
import { findContextFactorId } from '@/domain/trends/factors';

import type { Locale } from './locale';
import { joinParts, uncapitalizeText } from './text';

/** How the values of one factor are named and scaled on screen. */
export type FactorDisplay = {
  name: string;
  unit: string;
  /** The phrase for a higher value, such as "more coffee". */
  increase: string;
  fractionDigits: number;
  scaleValue: (storedValue: number) => number;
};

export function getFactorDisplay(
  { t }: Locale,
  factorId: string,
  { personalInputs, waterUnit }: { personalInputs: PersonalInput[]; waterUnit: WaterUnit },
): FactorDisplay {
  const unscaled = { fractionDigits: 1, scaleValue: (value: number): number => value };
  const contextFactorId = findContextFactorId(factorId);
  if (!contextFactorId) {
    const { name = '', unit = '' } = personalInputs.find(({ id }) => id === factorId) ?? {};
    const increase = t('trends.patterns.increases.personalInput', { name: uncapitalizeText(name) });
    return { ...unscaled, name, unit, increase };
  }

  const labels = {
    name: t(`factors.${contextFactorId}`),
    unit: t(`factorUnits.${contextFactorId}`),
    increase: t(`trends.patterns.increases.${contextFactorId}`),
  };
  if (contextFactorId === 'period') {
    return { ...labels, fractionDigits: 0, scaleValue: (share) => share * 100 };
  }
  if (contextFactorId === 'waterGlasses' && waterUnit === 'ml') {
    return {
      ...labels,
      unit: t('factorUnits.ml'),
      fractionDigits: 0,
      scaleValue: (count) => convertGlasses(count, 'ml'),
    };
  }
  return { ...labels, ...unscaled };
}

/** Returns null when one side has no days. `difference` agrees with the two rounded means. */
export function describeComparison(
  { t, formatNumber }: Locale,
  { hardOrLooseMean, otherDaysMean }: FactorComparison,
  { unit, fractionDigits, scaleValue }: FactorDisplay,
): { means: string; difference: string } | null {
  if (hardOrLooseMean === null || otherDaysMean === null) return null;
  const hardOrLoose = Number(scaleValue(hardOrLooseMean).toFixed(fractionDigits));
  const other = Number(scaleValue(otherDaysMean).toFixed(fractionDigits));
  const means = t('trends.comparisons.means', {
    hardOrLoose: formatNumber(hardOrLoose, fractionDigits),
    other: formatNumber(other, fractionDigits),
  });
  const magnitude = formatNumber(Math.abs(hardOrLoose - other), fractionDigits);
  const sign = hardOrLoose > other ? '+' : '−';
  return {
    means: joinParts([means, unit], ' '),
    difference: hardOrLoose === other ? magnitude : sign + magnitude,
  };
}

/** "Looser the day after more coffee" */
export function describePattern(
  { t }: Locale,
  pattern: Pattern,
  { increase }: FactorDisplay,
): string {
  return t(`trends.patterns.${getLagKey(pattern)}.${pattern.direction}`, { increase });
}

/** "after 0–2 cups" */
export function describeLevel(
  locale: Locale,
  pattern: Pattern,
  level: FactorLevel,
  display: FactorDisplay,
): string {
  const amount = describeAmount(locale, pattern.factorId, level, display);
  return locale.t(`trends.patterns.${getLagKey(pattern)}.level`, { amount });
}

function describeAmount(
  { t, formatNumber }: Locale,
  factorId: string,
  { minValue, maxValue }: FactorLevel,
  { unit, scaleValue }: FactorDisplay,
): string {
  if (factorId === 'period')
    return t(minValue === 1 ? 'trends.patterns.period' : 'trends.patterns.noPeriod');
  const values = [...new Set([minValue, maxValue])]
    .map((value) => formatNumber(scaleValue(value)))
    .join('–');
  return factorId === 'stress'
    ? t('day.summary.stress', { level: values })
    : joinParts([values, unit], ' ');
}

function getLagKey({ lagDays }: Pattern): 'sameDay' | 'nextDay' {
  return lagDays === 0 ? 'sameDay' : 'nextDay';
}

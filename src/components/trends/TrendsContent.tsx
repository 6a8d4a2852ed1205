import type { ReactNode } from 'react';

import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { MIN_TREND_ENTRIES, type RangeAnalysis } from '@/domain/trends/analyzeRange';
import { getFactorDisplay, type FactorDisplay } from '@/utils/describeFactors';

import { ComparisonsCard } from './ComparisonsCard';
import { DailyChartCard } from './DailyChartCard';
import { DistributionCards } from './DistributionCards';
import { KeyFigureTiles } from './KeyFigureTiles';
import { PatternsCard } from './PatternsCard';
import { TrendsEmptyCard } from './TrendsEmptyCard';

export function TrendsContent({ analysis }: { analysis: RangeAnalysis }): ReactNode {
  const locale = useLocale();
  const { waterUnit } = useSettings();
  const { range, trends, patternAnalysis, personalInputs } = analysis;
  const getDisplay = (factorId: string): FactorDisplay =>
    getFactorDisplay(locale, factorId, { personalInputs, waterUnit });

  if (trends.entryCount < MIN_TREND_ENTRIES)
    return <TrendsEmptyCard entryCount={trends.entryCount} />;
  return (
    <>
      <DailyChartCard key={range.startDate} analysis={analysis} />
      <KeyFigureTiles analysis={analysis} />
      <PatternsCard {...patternAnalysis} getDisplay={getDisplay} />
      <DistributionCards trends={trends} />
      <ComparisonsCard comparisons={trends.factorComparisons} getDisplay={getDisplay} />
    </>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleContext';
import { countDays } from '@/domain/dates';
import type { RangeAnalysis } from '@/domain/trends/analyzeRange';
import { sumGroupCounts } from '@/domain/trends/distributions';
import { describeKeyFigures } from '@/utils/describeKeyFigures';

import { FigureTile } from './FigureTile';

export function KeyFigureTiles({
  analysis: { range, trends, precedingFigures },
}: {
  analysis: RangeAnalysis;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const current = describeKeyFigures(locale, trends);
  const preceding = precedingFigures && describeKeyFigures(locale, precedingFigures);
  const describePreceding = (value: string | null | undefined): string | null =>
    value ? t('trends.figures.preceding', { value, dayCount: countDays(range) }) : null;
  const typicalCountText = t('common.fraction', {
    value: sumGroupCounts(trends.dailyCounts, 'typical'),
    total: trends.entryCount,
  });

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      <FigureTile
        icon="analytics"
        color="typical"
        label={t('trends.figures.meanType')}
        value={current.meanType}
        details={[
          t('units.entries', { count: trends.entryCount }),
          describePreceding(preceding?.meanType),
        ]}
      />
      <FigureTile
        icon="checkmark-circle"
        color="typical"
        label={t('trends.figures.typicalShare')}
        value={current.typicalShare}
        details={[typicalCountText, describePreceding(preceding?.typicalShare)]}
      />
      <FigureTile
        icon="hourglass"
        color="hard"
        label={t('trends.figures.longestGap')}
        value={current.longestGap}
        details={[
          current.gapDates,
          current.gapUnloggedDays,
          describePreceding(preceding?.longestGap),
        ]}
      />
      <FigureTile
        icon="repeat"
        color="soft"
        label={t('trends.figures.perWeek')}
        value={current.perWeek}
        details={[
          t('trends.figures.loggedDays', { count: trends.loggedDayCount }),
          current.unloggedDays,
          describePreceding(preceding?.perWeek),
        ]}
      />
    </View>
  );
}

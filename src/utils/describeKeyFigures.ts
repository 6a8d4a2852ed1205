import type { KeyFigures } from '@/domain/trends/keyFigures';

import type { Locale } from './locale';

type FigureName =
  | 'meanType'
  | 'typicalShare'
  | 'longestGap'
  | 'gapDates'
  | 'gapUnloggedDays'
  | 'perWeek'
  | 'unloggedDays';

/** A figure that is undefined, or a day count of zero, has null as its text. */
export function describeKeyFigures(
  locale: Locale,
  figures: KeyFigures,
): Record<FigureName, string | null> {
  const { t, formatDate, formatNumber, formatPercent } = locale;
  const { meanBristolType, typicalShare, longestGapHours, longestGapRange, entriesPerWeek } =
    figures;
  const describeUnloggedDays = (count: number): string | null =>
    count === 0 ? null : t('trends.figures.unloggedDays', { count });
  const gapDates = longestGapRange && [
    ...new Set([longestGapRange.startDate, longestGapRange.endDate]),
  ];
  return {
    meanType: meanBristolType === null ? null : formatNumber(meanBristolType, 1),
    typicalShare: typicalShare === null ? null : formatPercent(typicalShare),
    longestGap:
      longestGapHours === null ? null : t('units.hours', { value: Math.round(longestGapHours) }),
    gapDates: gapDates && gapDates.map((date) => formatDate(date, 'shortDayMonth')).join(' – '),
    gapUnloggedDays: longestGapRange && describeUnloggedDays(longestGapRange.unloggedDayCount),
    perWeek: entriesPerWeek === null ? null : formatNumber(entriesPerWeek, 1),
    unloggedDays: describeUnloggedDays(figures.unloggedDayCount),
  };
}

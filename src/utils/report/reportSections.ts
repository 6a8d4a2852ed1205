import type { Report } from '@/domain/report';
import { isRedFlag } from '@/domain/symptoms';
import { getMaxDailyTotal } from '@/domain/trends/distributions';

import { describeKeyFigures } from '../describeKeyFigures';
import type { Locale } from '../locale';
import { joinParts, MISSING_VALUE } from '../text';

export type ReportRow = { label: string; value: string; detail?: string };
export type ReportSection = { title: string; rows: ReportRow[] };

export const REPORT_SECTION_NAMES = [
  'redFlags',
  'frequency',
  'stoolForm',
  'effort',
  'symptoms',
] as const;
type ReportSections = Record<(typeof REPORT_SECTION_NAMES)[number], ReportSection>;

/** "3 of 12 (25%)" */
export function describeShare({ t, formatPercent }: Locale, value: number, total: number): string {
  return total === 0
    ? MISSING_VALUE
    : t('report.share', { value, total, percent: formatPercent(value / total) });
}

/** Returns the figures that both the on-screen summary and page one of the PDF display. */
export function buildReportSections(locale: Locale, report: Report): ReportSections {
  const { t, formatDate } = locale;
  const createEntryRow = (label: string, count: number): ReportRow => ({
    label,
    value: describeShare(locale, count, report.trends.entryCount),
  });
  const createSection = (title: string, rows: ReportRow[]): ReportSection => ({
    title,
    rows: rows.length > 0 ? rows : [{ label: t('report.noneLogged'), value: '' }],
  });

  return {
    redFlags: createSection(
      t('report.redFlags'),
      report.redFlags.map(({ symptom, count, range }) => ({
        ...createEntryRow(t(`symptoms.${symptom}`), count),
        detail: t('report.redFlagDates', {
          first: formatDate(range.startDate, 'shortDayMonthYear'),
          last: formatDate(range.endDate, 'shortDayMonthYear'),
        }),
      })),
    ),
    frequency: createSection(t('report.frequency'), listFrequencyRows(locale, report)),
    stoolForm: createSection(
      t('report.stoolForm'),
      report.clinicalGroupCounts.map(({ group, count }) =>
        createEntryRow(t(`report.groups.${group}`), count),
      ),
    ),
    effort: createSection(t('report.effort'), [
      createEntryRow(t('report.straining'), report.strainingCount),
      createEntryRow(t('report.mildUrgency'), report.mildUrgencyCount),
      createEntryRow(t('report.strongUrgency'), report.strongUrgencyCount),
    ]),
    symptoms: createSection(
      t('entry.symptoms'),
      report.trends.symptomCounts
        .filter(({ symptom }) => !isRedFlag(symptom))
        .map(({ symptom, count }) => createEntryRow(t(`symptoms.${symptom}`), count)),
    ),
  };
}

function listFrequencyRows(
  locale: Locale,
  { trends, days, noMovementDayCount }: Report,
): ReportRow[] {
  const { t, formatNumber } = locale;
  const { loggedDayCount, unloggedDayCount } = trends;
  const figures = describeKeyFigures(locale, trends);
  const perWeekBasis = t('report.perWeekValue', {
    entries: t('units.entries', { count: trends.entryCount }),
    days: t('units.days', { count: loggedDayCount + unloggedDayCount }),
  });
  return [
    { label: t('report.daysLogged'), value: describeShare(locale, loggedDayCount, days.length) },
    {
      label: t('report.daysWithoutMovement'),
      value: describeShare(locale, noMovementDayCount, loggedDayCount),
    },
    { label: t('report.movements'), value: formatNumber(trends.entryCount) },
    {
      label: t('report.perWeek'),
      value: figures.perWeek ?? MISSING_VALUE,
      detail: joinParts([perWeekBasis, figures.unloggedDays]),
    },
    { label: t('report.dailyMaximum'), value: formatNumber(getMaxDailyTotal(trends.dailyCounts)) },
    {
      label: t('trends.figures.longestGap'),
      value: figures.longestGap ?? MISSING_VALUE,
      detail: joinParts([figures.gapDates, figures.gapUnloggedDays]),
    },
  ];
}

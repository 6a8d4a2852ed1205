import { sum } from 'simple-statistics';

import { findEnclosingRange, type DateRange } from './dates';
import { summarizeDays, type DaySummary } from './daySummaries';
import { getEntryDate } from './entries';
import type { DayRecords, Entry } from './records';
import { RED_FLAG_SYMPTOMS, type RedFlagSymptom } from './symptoms';
import { computeTrends, type Trends } from './trends/computeTrends';
import type { DailyCount } from './trends/distributions';

/** Clinical practice groups types as 1–2, 3–5 and 6–7, unlike the app's four groups. */
export const CLINICAL_GROUPS = ['types1To2', 'types3To5', 'types6To7'] as const;
export type ClinicalGroup = (typeof CLINICAL_GROUPS)[number];

/** Clinical bowel diaries cover at least two weeks. */
export const MIN_REPRESENTATIVE_DAYS = 14;

type RedFlagSummary = {
  symptom: RedFlagSymptom;
  count: number;
  /** From the first to the last date on which the symptom was logged. */
  range: DateRange;
};

export type Report = {
  range: DateRange;
  days: DaySummary[];
  trends: Trends;
  redFlags: RedFlagSummary[];
  clinicalGroupCounts: { group: ClinicalGroup; count: number }[];
  noMovementDayCount: number;
  strainingCount: number;
  mildUrgencyCount: number;
  strongUrgencyCount: number;
};

/** The optional parts of the day-by-day log. */
export type ReportOptions = {
  includeNotes?: boolean;
  includeMedications?: boolean;
  includePeriod?: boolean;
};

export function computeReport(records: DayRecords, range: DateRange): Report {
  const days = summarizeDays(records, range);
  const entries = days.flatMap((day) => day.entries);
  const trends = computeTrends({ ...records, personalInputs: [], personalInputValues: [] }, range);
  const dailyGroupCounts = trends.dailyCounts.map(countClinicalGroups);
  return {
    range,
    days,
    trends,
    redFlags: summarizeRedFlags(entries),
    clinicalGroupCounts: CLINICAL_GROUPS.map((group) => ({
      group,
      count: sum(dailyGroupCounts.map((counts) => counts[group])),
    })),
    noMovementDayCount: days.filter((day) => day.isNoMovement).length,
    strainingCount: entries.filter((entry) => entry.straining).length,
    mildUrgencyCount: entries.filter((entry) => entry.urgency === 'mild').length,
    strongUrgencyCount: entries.filter((entry) => entry.urgency === 'strong').length,
  };
}

export function countClinicalGroups(day: DailyCount): Record<ClinicalGroup, number> {
  return {
    types1To2: day.hardCount,
    types3To5: day.typicalCount + day.softCount,
    types6To7: day.looseCount,
  };
}

function summarizeRedFlags(entries: Entry[]): RedFlagSummary[] {
  return RED_FLAG_SYMPTOMS.flatMap((symptom) => {
    const dates = entries.filter((entry) => entry.symptoms.includes(symptom)).map(getEntryDate);
    const range = findEnclosingRange(dates);
    return range ? { symptom, count: dates.length, range } : [];
  });
}

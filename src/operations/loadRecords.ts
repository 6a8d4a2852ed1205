import type { EntrySpan } from '@/domain/backup/backupPrompt';
import { COACH_RANGE_DAYS } from '@/domain/coach/evaluateCoachRules';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getPrecedingRange,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';
import { getEntryDate } from '@/domain/entries';
import type { CoachDismissal, DayRecords, StoreSnapshot } from '@/domain/records';
import { computeReport, type Report } from '@/domain/report';
import { analyzeRange, type RangeAnalysis } from '@/domain/trends/analyzeRange';
import type { StoreAccess } from '@/services/store/Store';

export type RecentRecords = DayRecords & { coachDismissals: CoachDismissal[] };

/** UTC offsets span 26 hours, so one instant can have local dates two days apart. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

export async function loadDayRecords(store: StoreAccess, range: DateRange): Promise<DayRecords> {
  return {
    entries: await store.list('entries', { range }),
    dayContexts: await store.list('dayContexts', { range }),
  };
}

/** Loads what Today, Coach and Safety need: the last week, extended back to the latest entry. */
export async function loadRecentRecords(
  store: StoreAccess,
  today: LocalDate,
): Promise<RecentRecords> {
  const [latestEntry] = await store.list('entries', { order: 'descending', limit: 1 });
  const latestDate = latestEntry ? getEntryDate(latestEntry) : today;
  const startDate = addDays(today, -COACH_RANGE_DAYS - MAX_ZONE_DIFFERENCE_DAYS);
  const endDate = addDays(today, MAX_ZONE_DIFFERENCE_DAYS);
  const records = await loadDayRecords(store, {
    startDate: getEarlierDate(startDate, latestDate),
    endDate: getLaterDate(endDate, latestDate),
  });
  return { ...records, coachDismissals: await store.list('coachDismissals') };
}

export async function loadRangeAnalysis(
  store: StoreAccess,
  range: DateRange,
): Promise<RangeAnalysis> {
  const comparedRange = { startDate: getPrecedingRange(range).startDate, endDate: range.endDate };
  const dataset = {
    ...(await loadDayRecords(store, comparedRange)),
    personalInputs: await store.list('personalInputs'),
    personalInputValues: await store.list('personalInputValues', { range }),
  };
  return analyzeRange(dataset, range);
}

export async function loadReport(store: StoreAccess, range: DateRange): Promise<Report> {
  return computeReport(await loadDayRecords(store, range), range);
}

export async function loadEntrySpan(store: StoreAccess): Promise<EntrySpan | null> {
  const [firstEntry] = await store.list('entries', { limit: 1 });
  const [lastEntry] = await store.list('entries', { order: 'descending', limit: 1 });
  if (!firstEntry || !lastEntry) return null;
  return { firstOccurredAt: firstEntry.occurredAt, lastOccurredAt: lastEntry.occurredAt };
}

export async function loadSnapshot(store: StoreAccess): Promise<StoreSnapshot> {
  return {
    entries: await store.list('entries'),
    dayContexts: await store.list('dayContexts'),
    personalInputs: await store.list('personalInputs'),
    personalInputValues: await store.list('personalInputValues'),
    reminders: await store.list('reminders'),
    coachDismissals: await store.list('coachDismissals'),
    settings: await store.list('settings'),
  };
}

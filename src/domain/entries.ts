import { compareStrings, groupByKey } from './collections';
import { extractLocalDate, getEpochMs, isInRange, type DateRange, type LocalDate } from './dates';
import type { Entry } from './records';

export function getEntryDate(entry: Pick<Entry, 'occurredAt'>): LocalDate {
  return extractLocalDate(entry.occurredAt);
}

/** Returns a copy in ascending order of instant; `id` breaks ties. */
export function sortEntries(entries: readonly Entry[]): Entry[] {
  return entries
    .map((entry) => ({ entry, epochMs: getEpochMs(entry.occurredAt) }))
    .sort((a, b) => a.epochMs - b.epochMs || compareStrings(a.entry.id, b.entry.id))
    .map(({ entry }) => entry);
}

/** Returns the entries whose local date is in `range`, in ascending order of instant. */
export function selectEntries(entries: readonly Entry[], range: DateRange): Entry[] {
  return sortEntries(entries.filter((entry) => isInRange(getEntryDate(entry), range)));
}

export function groupEntriesByDate(entries: readonly Entry[]): Map<LocalDate, Entry[]> {
  return groupByKey(entries, getEntryDate);
}

export function findLatestEntry(entries: readonly Entry[]): Entry | null {
  return sortEntries(entries).at(-1) ?? null;
}

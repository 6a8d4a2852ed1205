import { adjustCount, countByKey } from '../collections';
import { getEntryDate } from '../entries';
import { MAX_ENTRIES_PER_DAY } from '../limits';
import type { EntryDraft } from '../records';
import type { CsvEntryDraft, ParsedCsv, RejectedRow } from './parseEntriesCsv';

export type ImportPlan = {
  newEntries: CsvEntryDraft[];
  /** Rows that match a stored entry. */
  duplicateCount: number;
  rejectedRows: RejectedRow[];
  ignoredColumns: string[];
};

/** Matches rows to `storedEntries` one to one, so two movements in one minute both survive. */
export function planImport(parsedCsv: ParsedCsv, storedEntries: EntryDraft[]): ImportPlan {
  const unmatchedCountByKey = countByKey(storedEntries, getMatchKey);
  const countByDate = countByKey(storedEntries, getEntryDate);
  const newEntries: CsvEntryDraft[] = [];
  const rejectedRows = [...parsedCsv.rejectedRows];
  let duplicateCount = 0;

  for (const draft of parsedCsv.entries) {
    const key = getMatchKey(draft);
    const date = getEntryDate(draft);
    if ((unmatchedCountByKey.get(key) ?? 0) > 0) {
      adjustCount(unmatchedCountByKey, key, -1);
      duplicateCount += 1;
    } else if ((countByDate.get(date) ?? 0) >= MAX_ENTRIES_PER_DAY) {
      rejectedRows.push({ lineNumber: draft.lineNumber, errorCode: 'dailyEntryLimit' });
    } else {
      adjustCount(countByDate, date, 1);
      newEntries.push(draft);
    }
  }

  rejectedRows.sort((a, b) => a.lineNumber - b.lineNumber);
  return { newEntries, duplicateCount, rejectedRows, ignoredColumns: parsedCsv.ignoredColumns };
}

/** Omits seconds, which a spreadsheet drops when it saves the file again. */
function getMatchKey({ occurredAt, bristolType }: EntryDraft): string {
  return `${occurredAt.slice(0, 16)} ${bristolType}`;
}

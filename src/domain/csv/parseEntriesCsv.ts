import { findBristolType, type BristolType } from '../bristol';
import { isInFuture, type Timestamp } from '../dates';
import { MAX_NOTE_LENGTH } from '../limits';
import type { EntryDraft } from '../records';
import { truncateText } from '../text';
import { findField, findIntensity, findTypeByDescription, type CsvField } from './aliases';
import { inferDateOrder, matchDate, type DateMatch, type DateOrder } from './parseDate';
import { parseDetails } from './parseDetails';
import { parseTime } from './parseTime';
import { readTable, type CsvColumn, type CsvFileError, type CsvRow } from './readTable';

export type CsvRowErrorCode =
  | 'tooManyCells'
  | 'noStool'
  | 'invalidDate'
  | 'missingTime'
  | 'invalidTime'
  | 'futureTime'
  | 'invalidType'
  | 'dailyEntryLimit';

export type RejectedRow = { lineNumber: number; errorCode: CsvRowErrorCode };

export type CsvEntryDraft = EntryDraft & {
  lineNumber: number;
  isNoteTruncated: boolean;
  hasUnknownValue: boolean;
};

export type ParsedCsv = {
  status: 'parsed';
  entries: CsvEntryDraft[];
  rejectedRows: RejectedRow[];
  /** Headers of the columns that hold data and are not imported. */
  ignoredColumns: string[];
};

export type InvalidCsv = CsvFileError & { status: 'invalid' };
type CsvParseResult = ParsedCsv | { status: 'ambiguousDateOrder' } | InvalidCsv;

type CsvParseOptions = { now: Timestamp; dateOrder?: DateOrder };
type DatedRow = CsvRow & { dateMatch: DateMatch | null };

// 4, 4.0, Type 4, typ 4, "Type 4 (smooth)". A range such as 3-4 does not match.
const TYPE_NUMBER = /^(?:bristol)?\s*(?:type?)?\s*(\d)(?:[.,]0+)?(?:\s*[-–·:(]\D+)?$/i;

export function parseEntriesCsv(csvText: string, options: CsvParseOptions): CsvParseResult {
  const table = readTable(csvText);
  if ('errorCode' in table) return { status: 'invalid', ...table };

  const { columns } = table;
  const rows = table.rows
    .map((row) => ({ ...row, dateMatch: matchRowDate(columns, row) }))
    .filter((row) => !isRepeatedHeader(columns, row));
  const dateMatches = rows.flatMap((row) => row.dateMatch ?? []);
  if (dateMatches.length === 0 && !columns.some(({ field }) => field === 'date')) {
    return { status: 'invalid', errorCode: 'missingDateColumn' };
  }
  const dateOrder = options.dateOrder ?? inferDateOrder(dateMatches);
  if (!dateOrder) return { status: 'ambiguousDateOrder' };

  const entries: CsvEntryDraft[] = [];
  const rejectedRows: RejectedRow[] = [];
  for (const row of rows) {
    const result = parseRow(columns, row, { now: options.now, dateOrder });
    if (typeof result === 'string')
      rejectedRows.push({ lineNumber: row.lineNumber, errorCode: result });
    else entries.push(result);
  }
  return {
    status: 'parsed',
    entries,
    rejectedRows,
    ignoredColumns: listIgnoredColumns(columns, rows),
  };
}

function parseRow(
  columns: CsvColumn[],
  row: DatedRow,
  { now, dateOrder }: Required<CsvParseOptions>,
): CsvEntryDraft | CsvRowErrorCode {
  const { cells, dateMatch, lineNumber } = row;
  if (cells.length > columns.length) return 'tooManyCells';
  if (listCells(columns, row, 'hasStool').map(findIntensity).includes('none')) return 'noStool';

  const date = dateMatch?.[dateOrder];
  if (!date) return 'invalidDate';
  if (dateMatch.remainingText.trim() === '') return 'missingTime';
  const occurredAt = parseTime(date, dateMatch.remainingText);
  if (!occurredAt) return 'invalidTime';
  if (isInFuture(occurredAt, now)) return 'futureTime';

  const bristolType = listCells(columns, row, 'bristolType').map(parseBristolType).find(Boolean);
  if (!bristolType) return 'invalidType';

  const details = parseDetails(columns, cells);
  const note = truncateText(details.note, MAX_NOTE_LENGTH);
  return {
    ...details,
    occurredAt,
    bristolType,
    note,
    lineNumber,
    isNoteTruncated: note !== details.note,
  };
}

/** Returns the non-empty cells of `row` in the columns that map to `field`. */
function listCells(columns: CsvColumn[], row: CsvRow, field: CsvField): string[] {
  return row.cells.filter((cell, index) => cell !== '' && columns[index]?.field === field);
}

/** Returns the date of `row`, with its time and UTC offset as `remainingText`. */
function matchRowDate(columns: CsvColumn[], row: CsvRow): DateMatch | null {
  const [timeText = ''] = listCells(columns, row, 'time');
  const [offsetText = ''] = listCells(columns, row, 'utcOffset');
  const dateMatch = listCells(columns, row, 'date').map(matchDate).find(Boolean);
  // A column named "Time" can hold the date as well.
  if (!dateMatch) return matchDate(`${timeText} ${offsetText}`);
  // The time column takes precedence, because spreadsheets append 00:00:00 to a plain date.
  return { ...dateMatch, remainingText: `${timeText || dateMatch.remainingText} ${offsetText}` };
}

function isRepeatedHeader(columns: CsvColumn[], row: DatedRow): boolean {
  return !row.dateMatch && listCells(columns, row, 'date').map(findField).includes('date');
}

function parseBristolType(text: string): BristolType | null {
  const [, digit] = TYPE_NUMBER.exec(text) ?? [];
  return digit ? findBristolType(Number(digit)) : findTypeByDescription(text);
}

function listIgnoredColumns(columns: CsvColumn[], rows: CsvRow[]): string[] {
  return columns.flatMap(({ header, field }, index) =>
    field === null && rows.some(({ cells }) => cells[index]) ? header || `#${index + 1}` : [],
  );
}

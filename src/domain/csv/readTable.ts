import { parse } from 'papaparse';

import { findField, type CsvField } from './aliases';

export type CsvFileErrorCode =
  'emptyFile' | 'missingDateColumn' | 'missingTypeColumn' | 'malformedQuotes' | 'noRows';
export type CsvFileError = { errorCode: CsvFileErrorCode; lineNumber?: number };

/** `field` is null for a column that is not imported. */
export type CsvColumn = { header: string; field: CsvField | null };
/** `lineNumber` is 1-based and counts the line breaks inside quoted cells. */
export type CsvRow = { lineNumber: number; cells: string[] };
type CsvTable = { columns: CsvColumn[]; rows: CsvRow[] };

// Papa Parse's own detection compares the first rows' lengths, which a title row defeats.
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_BEFORE_HEADER = 100;

/** Finds the delimiter and the header row, and returns the non-empty rows below the header. */
export function readTable(csvText: string): CsvTable | CsvFileError {
  const text = csvText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') return { errorCode: 'emptyFile' };

  let hasDateColumn = false;
  for (const delimiter of DELIMITERS) {
    const { data } = parse<string[]>(text, { delimiter, preview: MAX_ROWS_BEFORE_HEADER });
    for (const [headerIndex, cells] of data.entries()) {
      const fields = readColumns(cells).map(({ field }) => field);
      if (!fields.includes('date') && !fields.includes('time')) continue;
      if (fields.includes('bristolType')) return splitRows(text, delimiter, headerIndex);
      hasDateColumn = true;
    }
  }
  return { errorCode: hasDateColumn ? 'missingTypeColumn' : 'missingDateColumn' };
}

function readColumns(headerCells: string[]): CsvColumn[] {
  const headers = headerCells.map((cell) => cell.trim());
  return (
    headers
      .slice(0, headers.findLastIndex((header) => header !== '') + 1)
      // A parenthesis holds a hint, as in "Type (1-7)".
      .map((header) => ({ header, field: findField(header.replace(/\(.*\)/, '')) }))
  );
}

function splitRows(text: string, delimiter: string, headerIndex: number): CsvTable | CsvFileError {
  const { data, errors } = parse<string[]>(trimQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
  });
  const allRows = numberRows(data);

  // After a misplaced quote the parser merges rows, so no later row can be trusted.
  const [quoteError] = errors;
  if (quoteError) {
    return { errorCode: 'malformedQuotes', lineNumber: allRows[quoteError.row ?? 0]?.lineNumber };
  }

  const columns = readColumns(data[headerIndex] ?? []);
  const rows = allRows
    .slice(headerIndex + 1)
    .map(({ lineNumber, cells }) => ({
      lineNumber,
      cells: normalizeCells(cells, columns, delimiter),
    }))
    .filter(({ cells }) => cells.length > 0);
  return rows.length === 0 ? { errorCode: 'noRows' } : { columns, rows };
}

/** Papa Parse treats a quote as a literal character when a space precedes it. */
function trimQuotedCells(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*") *`, 'g');
  return text.replace(quotedCell, '$1$2');
}

function numberRows(data: string[][]): CsvRow[] {
  let nextLineNumber = 1;
  return data.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells };
  });
}

/** Trims cells, drops trailing empty ones, and rejoins an unquoted note in the last column. */
function normalizeCells(rawCells: string[], columns: CsvColumn[], delimiter: string): string[] {
  const cells = rawCells.slice(0, rawCells.findLastIndex((cell) => cell.trim() !== '') + 1);
  if (cells.length > columns.length && columns.at(-1)?.field === 'note') {
    const noteParts = cells.splice(columns.length - 1);
    cells.push(noteParts.join(delimiter));
  }
  return cells.map((cell) => cell.trim());
}

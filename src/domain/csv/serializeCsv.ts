import { unparse } from 'papaparse';

import { compareStrings, groupByKey } from '../collections';
import { extractUtcOffset } from '../dates';
import { getEntryDate, sortEntries } from '../entries';
import { sortPersonalInputs } from '../personalInputs';
import type { Entry, Language, LogDataset, Settings } from '../records';
import { convertGlasses } from '../settings';
import { CSV_TERMS, FORMULA_PATTERN, type CsvTerm } from './csvTerms';

type Cell = string | number | null;

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The separators that Excel expects in each language. */
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  sv: { delimiter: ';', decimalMark: ',' },
};

const ENTRY_HEADERS: CsvTerm[] = [
  'date',
  'time',
  'utcOffset',
  'bristolType',
  'urgency',
  'straining',
  'symptoms',
  'note',
];

export function serializeEntriesCsv(entries: Entry[], language: Language): string {
  const translateTerm = (term: CsvTerm): string => CSV_TERMS[term][language];
  const rows = sortEntries(entries).map((entry) => [
    getEntryDate(entry),
    entry.occurredAt.slice(11, 19),
    `UTC${extractUtcOffset(entry.occurredAt)}`,
    entry.bristolType,
    translateTerm(entry.urgency),
    translateTerm(entry.straining ? 'yes' : 'no'),
    entry.symptoms.map(translateTerm).join(', '),
    entry.note,
  ]);
  return serializeRows([ENTRY_HEADERS.map(translateTerm), ...rows], language);
}

/** Writes one row per day context, with one column per personal input. */
export function serializeDaysCsv(
  dataset: LogDataset,
  { language, waterUnit }: Pick<Settings, 'language' | 'waterUnit'>,
): string {
  const translateTerm = (term: CsvTerm): string => CSV_TERMS[term][language];
  const inputs = sortPersonalInputs(dataset.personalInputs);
  const valuesByDate = groupByKey(dataset.personalInputValues, (value) => value.dayContextDate);
  const entryDates = new Set(dataset.entries.map(getEntryDate));

  const headerTerms: CsvTerm[] = [
    'date',
    waterUnit === 'ml' ? 'waterMl' : 'waterGlasses',
    'fibreMeals',
    'sleepHours',
    'stress',
    'exerciseMin',
    'period',
    'noMovement',
    'medsNote',
    'note',
  ];
  const inputHeaders = inputs.map(({ name, unit }) => (unit ? `${name} (${unit})` : name));

  const rows = [...dataset.dayContexts]
    .sort((a, b) => compareStrings(a.date, b.date))
    .map((day) => {
      const countByInputId = new Map(
        valuesByDate.get(day.date)?.map((value) => [value.personalInputId, value.count]),
      );
      return [
        day.date,
        day.waterGlasses === null ? null : convertGlasses(day.waterGlasses, waterUnit),
        day.fibreMeals,
        String(day.sleepHours ?? '').replace('.', DIALECTS[language].decimalMark),
        day.stress,
        day.exerciseMin,
        day.period === 'na' ? null : translateTerm(day.period),
        day.noMovement && !entryDates.has(day.date) ? translateTerm('yes') : null,
        day.medsNote,
        day.note,
        ...inputs.map(({ id }) => countByInputId.get(id) ?? null),
      ];
    });
  return serializeRows([[...headerTerms.map(translateTerm), ...inputHeaders], ...rows], language);
}

function serializeRows(rows: Cell[][], language: Language): string {
  const { delimiter } = DIALECTS[language];
  const csvText = unparse(rows, {
    delimiter,
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet that splits at another delimiter must not find a cell boundary inside a note.
    quotes: (cell: Cell) => typeof cell === 'string' && /[,;\t]\D/.test(cell),
  });
  return BYTE_ORDER_MARK + csvText;
}

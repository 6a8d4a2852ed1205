import type { EntryDraft } from '../records';
import { sanitizeText } from '../text';
import { findIntensity, findSymptom, type CsvField } from './aliases';
import { unescapeFormula } from './csvTerms';
import type { CsvColumn } from './readTable';

type EntryDetails = Omit<EntryDraft, 'occurredAt' | 'bristolType'> & {
  /** A cell had no known meaning and was appended to `note`. */
  hasUnknownValue: boolean;
};

type CellValue = Partial<Omit<EntryDetails, 'hasUnknownValue'>> & { unknownText?: string };

/** Reads the optional columns of a row. The returned `note` may exceed the length limit. */
export function parseDetails(columns: CsvColumn[], cells: string[]): EntryDetails {
  const details: EntryDetails = {
    urgency: 'none',
    straining: false,
    symptoms: [],
    note: '',
    hasUnknownValue: false,
  };
  const noteLines: string[] = [];

  columns.forEach(({ field, header }, index) => {
    const text = cells[index];
    if (!field || !text) return;
    const { urgency, straining, symptoms, note, unknownText } = parseCell(field, text);
    if (urgency) details.urgency = urgency;
    if (straining) details.straining = true;
    if (symptoms) details.symptoms = [...new Set([...details.symptoms, ...symptoms])];
    if (note) noteLines.push(note);
    if (unknownText) {
      noteLines.push(`${header}: ${unknownText}`);
      details.hasUnknownValue = true;
    }
  });

  details.note = sanitizeText(noteLines.join('\n'));
  return details;
}

function parseCell(field: CsvField, text: string): CellValue {
  switch (field) {
    case 'date':
    case 'time':
    case 'utcOffset':
    case 'bristolType':
    case 'hasStool':
      return {};
    case 'note':
      return { note: unescapeFormula(text) };
    case 'symptoms':
      return parseSymptomList(text);
  }

  const intensity = findIntensity(text);
  if (intensity === null) return { unknownText: text };
  if (intensity === 'none') return {};
  if (field === 'urgency') return { urgency: intensity === 'yes' ? 'strong' : intensity };
  if (field === 'straining') return { straining: true };
  return { symptoms: [field === 'painModerate' && intensity === 'strong' ? 'severePain' : field] };
}

function parseSymptomList(text: string): CellValue {
  const names = text.split(/[,;|+\n]| and | och /).map((name) => name.trim());
  return {
    symptoms: names.flatMap((name) => findSymptom(name) ?? []),
    unknownText: names
      .filter((name) => !findSymptom(name) && findIntensity(name) !== 'none')
      .join(', '),
  };
}

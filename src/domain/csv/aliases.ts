import type { BristolType } from '../bristol';
import type { Urgency } from '../records';
import { SYMPTOM_CODES, type SymptomCode } from '../symptoms';
import { CSV_TERMS, type CsvTerm } from './csvTerms';

/** A column named after a symptom holds yes or no. */
export type CsvField =
  | 'date'
  | 'time'
  | 'utcOffset'
  | 'bristolType'
  | 'hasStool'
  | 'urgency'
  | 'straining'
  | 'symptoms'
  | 'note'
  | SymptomCode;

type AliasTable<Value> = [value: Value, aliases: string[]][];

/** Removes case, diacritics, spaces and punctuation. */
function normalizeAlias(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_.,:;!?/&()'"–—-]/g, '');
}

function createLookup<Value>(table: AliasTable<Value>): (text: string) => Value | null {
  const valueByAlias = new Map(
    table.flatMap(([value, aliases]) =>
      aliases.map((alias) => [normalizeAlias(alias), value] as const),
    ),
  );
  return (text) => valueByAlias.get(normalizeAlias(text)) ?? null;
}

/** Returns the identifier of `term`, its spellings in Lagom's own exports, and `otherAliases`. */
function listAliases(term: CsvTerm, otherAliases: string[] = []): string[] {
  return [term, ...Object.values(CSV_TERMS[term]), ...otherAliases];
}

const OTHER_SYMPTOM_ALIASES: Partial<Record<SymptomCode, string[]>> = {
  bloating: ['Bloated', 'Uppblåst', 'Uppblåsthet'],
  cramping: ['Cramp', 'Cramps'],
  gas: ['Wind', 'Flatulence', 'Excessive flatulence'],
  incompleteEvacuation: ['Did not feel finished', 'Kände mig inte färdig'],
  mucus: ['Presence of mucus'],
  painModerate: ['Pain', 'Belly pain', 'Moderate pain', 'Smärta', 'Magont', 'Ont i magen'],
  bloodRed: ['Blood', 'Blood in stool', 'Presence of blood', 'Blod', 'Blod i avföringen'],
  blackTarry: ['Black stool', 'Tarry stool', 'Svart avföring', 'Tjärliknande avföring'],
};

const SYMPTOM_ALIASES: AliasTable<SymptomCode> = SYMPTOM_CODES.map((symptom) => [
  symptom,
  listAliases(symptom, OTHER_SYMPTOM_ALIASES[symptom]),
]);

export const findSymptom = createLookup(SYMPTOM_ALIASES);

export const findField = createLookup<CsvField>([
  ['date', listAliases('date', ['Date time', 'Date and time', 'Timestamp', 'Occurred at', 'When'])],
  ['date', ['Day', 'Dag', 'Datum och tid', 'Datum tid', 'Tidpunkt']],
  ['time', listAliases('time', ['Time of day', 'Klockslag', 'Klockan', 'Kl'])],
  ['utcOffset', listAliases('utcOffset', ['Offset'])],
  ['bristolType', listAliases('bristolType', ['Type', 'Stool type', 'BSC type', 'Consistency'])],
  ['bristolType', ['Bristol', 'Bristol scale', 'Bristol score', 'Bristol stool scale', 'BSS']],
  ['bristolType', ['Bristol stool type', 'Typ', 'Bristolskala', 'Bristolskalan', 'Konsistens']],
  ['hasStool', ['There was stool']],
  ['urgency', listAliases('urgency', ['Urgent', 'Trängningar'])],
  ['straining', listAliases('straining', ['Strain', 'Strained', 'Krysta', 'Krystning'])],
  ['symptoms', listAliases('symptoms', ['Symptom', 'Symptoms/Sensations', 'Besvär'])],
  ['note', listAliases('note', ['Notes', 'Extra notes', 'Comment', 'Comments'])],
  ['note', ['Anteckningar', 'Kommentar', 'Kommentarer', 'Notering']],
  ...SYMPTOM_ALIASES,
]);

export const findTypeByDescription = createLookup<BristolType>([
  [1, ['Separated hard lumps', 'Separate hard lumps']],
  [2, ['Lumpy and sausage like']],
  [3, ['Sausage shaped with cracks']],
  [4, ['Like a smooth, soft sausage or snake']],
  [5, ['Soft blobs, with clear-cut edges']],
  [6, ['Mushy consistency with ragged edges']],
  [7, ['Liquid, with no solid pieces']],
]);

/** Reads a cell of an urgency, straining or symptom column. `yes` states no intensity. */
export const findIntensity = createLookup<Urgency | 'yes'>([
  ['none', listAliases('none', ['', 'No', 'N', 'False', '0', 'N/A', 'Not urgent'])],
  ['none', ['Falskt', 'Ingen', 'Inget', 'Inga']],
  ['yes', listAliases('yes', ['Y', 'True', '1', 'X', '✓', 'J', 'Sant'])],
  ['mild', listAliases('mild', ['Slight', 'Some', 'A little', 'Moderate', 'Lätt', 'Måttlig'])],
  ['strong', listAliases('strong', ['Urgent', 'Very urgent', 'Severe', 'A lot', 'Svår', 'Stark'])],
]);

import type { Language } from '../records';

/**
 * The headers and cell values of exported files. They are part of the file format and separate
 * from the locale files, so that rewording a screen cannot make an earlier export unreadable.
 */
export const CSV_TERMS = {
  date: { en: 'Date', sv: 'Datum' },
  time: { en: 'Time', sv: 'Tid' },
  utcOffset: { en: 'UTC offset', sv: 'Tidszon' },
  bristolType: { en: 'Bristol type', sv: 'Bristoltyp' },
  urgency: { en: 'Urgency', sv: 'Bråttom' },
  straining: { en: 'Straining', sv: 'Behövde krysta' },
  symptoms: { en: 'Symptoms', sv: 'Symtom' },
  note: { en: 'Note', sv: 'Anteckning' },

  waterGlasses: { en: 'Water (glasses)', sv: 'Vatten (glas)' },
  waterMl: { en: 'Water (ml)', sv: 'Vatten (ml)' },
  fibreMeals: { en: 'Fibre-rich meals', sv: 'Fiberrika måltider' },
  sleepHours: { en: 'Sleep (hours)', sv: 'Sömn (timmar)' },
  stress: { en: 'Stress (1-5)', sv: 'Stress (1-5)' },
  exerciseMin: { en: 'Exercise (minutes)', sv: 'Motion (minuter)' },
  period: { en: 'Period', sv: 'Mens' },
  noMovement: { en: 'No movement', sv: 'Ingen avföring' },
  medsNote: { en: 'Medications', sv: 'Läkemedel' },

  yes: { en: 'Yes', sv: 'Ja' },
  no: { en: 'No', sv: 'Nej' },
  none: { en: 'None', sv: 'Nej' },
  mild: { en: 'Mild', sv: 'Lite' },
  strong: { en: 'Strong', sv: 'Mycket' },

  bloating: { en: 'Bloating', sv: 'Uppblåst mage' },
  cramping: { en: 'Cramping', sv: 'Magknip' },
  gas: { en: 'Gas', sv: 'Gaser' },
  nausea: { en: 'Nausea', sv: 'Illamående' },
  incompleteEvacuation: { en: 'Incomplete evacuation', sv: 'Ofullständig tömning' },
  mucus: { en: 'Mucus', sv: 'Slem' },
  painModerate: { en: 'Moderate belly pain', sv: 'Måttlig magsmärta' },
  bloodRed: { en: 'Red blood', sv: 'Rött blod' },
  blackTarry: { en: 'Black tarry stool', sv: 'Svart tjärliknande avföring' },
  severePain: { en: 'Severe pain', sv: 'Svår smärta' },
  fever: { en: 'Fever', sv: 'Feber' },
  unexplainedWeightLoss: { en: 'Unexplained weight loss', sv: 'Oförklarlig viktnedgång' },
  nightWaking: { en: 'Night waking', sv: 'Väckt på natten' },
} satisfies Record<string, Record<Language, string>>;

export type CsvTerm = keyof typeof CSV_TERMS;

/**
 * Matches text that a spreadsheet would evaluate. The export prefixes such text with an apostrophe.
 * Text that already starts with apostrophes also gets one, so that the import can always remove one.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

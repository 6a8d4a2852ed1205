export const COMMON_SYMPTOMS = [
  'bloating',
  'cramping',
  'gas',
  'nausea',
  'incompleteEvacuation',
  'mucus',
  'painModerate',
] as const;

export const RED_FLAG_SYMPTOMS = [
  'bloodRed',
  'blackTarry',
  'severePain',
  'fever',
  'unexplainedWeightLoss',
  'nightWaking',
] as const;

export const SYMPTOM_CODES = [...COMMON_SYMPTOMS, ...RED_FLAG_SYMPTOMS] as const;

export type SymptomCode = (typeof SYMPTOM_CODES)[number];
export type RedFlagSymptom = (typeof RED_FLAG_SYMPTOMS)[number];

const RED_FLAG_SET: ReadonlySet<SymptomCode> = new Set(RED_FLAG_SYMPTOMS);

export function isRedFlag(symptom: SymptomCode): symptom is RedFlagSymptom {
  return RED_FLAG_SET.has(symptom);
}

export function hasRedFlag(entry: { symptoms: SymptomCode[] }): boolean {
  return entry.symptoms.some(isRedFlag);
}

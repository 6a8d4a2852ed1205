import { isHard, isHardOrLoose } from './bristol';
import { getHoursBetween, type LocalDate, type Timestamp } from './dates';
import { getEntryDate, sortEntries } from './entries';
import type { Entry } from './records';
import { hasRedFlag, RED_FLAG_SYMPTOMS, type SymptomCode } from './symptoms';

/** In descending order of urgency. */
export const CARE_LEVELS = ['emergency', 'urgent', 'routine'] as const;
export type CareLevel = (typeof CARE_LEVELS)[number];

export type CareAdvice = {
  careLevel: CareLevel;
  /** `careLevel`, except for an emergency entry older than EMERGENCY_WINDOW_HOURS. */
  action: CareLevel | 'pastEmergency';
  /** The entry's red flags, followed by its pain symptoms. */
  symptoms: SymptomCode[];
  bristolType: Entry['bristolType'];
  date: LocalDate;
};

const RED_FLAG_WINDOW_HOURS = 168;
const EMERGENCY_WINDOW_HOURS = 24;
const PAIN_SYMPTOMS: SymptomCode[] = ['painModerate', 'cramping'];

export function getCareLevel(entry: Pick<Entry, 'symptoms' | 'bristolType'>): CareLevel | null {
  const symptoms = new Set(entry.symptoms);
  if (
    symptoms.has('severePain') ||
    (symptoms.has('blackTarry') && (symptoms.has('painModerate') || symptoms.has('cramping'))) ||
    (symptoms.has('bloodRed') && symptoms.has('painModerate'))
  ) {
    return 'emergency';
  }
  if (
    symptoms.has('blackTarry') ||
    symptoms.has('fever') ||
    (symptoms.has('bloodRed') && (symptoms.has('cramping') || isHardOrLoose(entry))) ||
    (symptoms.has('unexplainedWeightLoss') && isHard(entry))
  ) {
    return 'urgent';
  }
  return hasRedFlag(entry) ? 'routine' : null;
}

export function findRecentRedFlagEntries(entries: readonly Entry[], now: Timestamp): Entry[] {
  return entries.filter(
    (entry) => hasRedFlag(entry) && getHoursBetween(entry.occurredAt, now) < RED_FLAG_WINDOW_HOURS,
  );
}

/** Returns the advice for the latest of the entries that have the highest care level. */
export function getCareAdvice(entries: readonly Entry[], now: Timestamp): CareAdvice | null {
  const sortedEntries = sortEntries(entries);
  for (const careLevel of CARE_LEVELS) {
    const entry = sortedEntries.findLast((candidate) => getCareLevel(candidate) === careLevel);
    if (entry) return createCareAdvice(entry, careLevel, now);
  }
  return null;
}

/** The single source for Today's banner, the Safety screen and coach rule S1. */
export function getRecentCareAdvice(entries: readonly Entry[], now: Timestamp): CareAdvice | null {
  return getCareAdvice(findRecentRedFlagEntries(entries, now), now);
}

function createCareAdvice(entry: Entry, careLevel: CareLevel, now: Timestamp): CareAdvice {
  const isPastEmergency =
    careLevel === 'emergency' && getHoursBetween(entry.occurredAt, now) > EMERGENCY_WINDOW_HOURS;
  return {
    careLevel,
    action: isPastEmergency ? 'pastEmergency' : careLevel,
    symptoms: [...RED_FLAG_SYMPTOMS, ...PAIN_SYMPTOMS].filter((symptom) =>
      entry.symptoms.includes(symptom),
    ),
    bristolType: entry.bristolType,
    date: getEntryDate(entry),
  };
}

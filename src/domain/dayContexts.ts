import { getEpochMs } from './dates';
import type { DayContext, DayContextDraft } from './records';

export const NUMERIC_CONTEXT_FIELDS = [
  'waterGlasses',
  'fibreMeals',
  'sleepHours',
  'stress',
  'exerciseMin',
] as const;

export const EMPTY_DAY_CONTEXT_DRAFT: DayContextDraft = {
  waterGlasses: null,
  fibreMeals: null,
  sleepHours: null,
  stress: null,
  exerciseMin: null,
  period: 'na',
  medsNote: '',
  note: '',
};

/** True for a record that holds a "No movement" mark and no form field. */
export function hasOnlyNoMovement(dayContext: DayContext): boolean {
  return (
    dayContext.noMovement &&
    NUMERIC_CONTEXT_FIELDS.every((field) => dayContext[field] === null) &&
    dayContext.period === 'na' &&
    dayContext.medsNote === '' &&
    dayContext.note === ''
  );
}

/** Returns `no` if the most recently saved form had `period` set to `yes` or `no`. */
export function getInitialPeriod(recentContexts: DayContext[]): DayContext['period'] {
  const [lastSaved] = recentContexts
    .filter((dayContext) => !hasOnlyNoMovement(dayContext))
    .sort((a, b) => getEpochMs(b.updatedAt) - getEpochMs(a.updatedAt));
  return lastSaved && lastSaved.period !== 'na' ? 'no' : 'na';
}

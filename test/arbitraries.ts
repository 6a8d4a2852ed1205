import * as fc from 'fast-check';

import { BRISTOL_TYPES } from '@/domain/bristol';
import { addDays, addMinutes } from '@/domain/dates';
import { createPersonalInputValue, normalizeInputName } from '@/domain/personalInputs';
import { PERIOD_VALUES, URGENCIES } from '@/domain/records';
import { SYMPTOM_CODES } from '@/domain/symptoms';
import { sanitizeText, truncateText } from '@/domain/text';

import { NOW, TODAY } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 100 };

const SPECIAL_TEXT = [
  '"',
  "'",
  ',',
  ';',
  '\t',
  '\n',
  ' ',
  '=',
  '+',
  '-',
  '@',
  'å',
  '🍞',
  '%{name}',
];

function createTextArbitrary(maxLength: number) {
  const unit = fc.oneof(
    fc.constantFrom(...SPECIAL_TEXT),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  return fc.string({ unit }).map((text) => truncateText(sanitizeText(text), maxLength));
}

/** Within the nine days before NOW, in four time zones. */
const timestampArbitrary = fc
  .tuple(fc.nat(8 * 24 * 60), fc.constantFrom('+01:00', '-08:00', '+11:00', '+05:45'))
  .map(([minuteCount, offset]) => addMinutes(`2027-01-08T05:00:30${offset}`, -minuteCount));

export const dateArbitrary = fc.nat(9).map((dayCount) => addDays(TODAY, -dayCount));

export const entryArbitrary = fc.record({
  id: fc.uuid(),
  occurredAt: timestampArbitrary,
  bristolType: fc.constantFrom(...BRISTOL_TYPES),
  urgency: fc.constantFrom(...URGENCIES),
  straining: fc.boolean(),
  symptoms: fc.shuffledSubarray([...SYMPTOM_CODES], { maxLength: 3 }),
  note: createTextArbitrary(280),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});

export const dayContextArbitrary = fc.record({
  date: dateArbitrary,
  waterGlasses: fc.option(fc.nat(12)),
  fibreMeals: fc.option(fc.nat(10)),
  sleepHours: fc.option(fc.nat(32).map((halfHours) => halfHours / 2)),
  stress: fc.option(fc.integer({ min: 1, max: 5 })),
  exerciseMin: fc.option(fc.nat(600)),
  period: fc.constantFrom(...PERIOD_VALUES),
  medsNote: createTextArbitrary(200),
  note: createTextArbitrary(280),
  noMovement: fc.boolean(),
  updatedAt: timestampArbitrary,
});

const personalInputArbitrary = fc.record({
  id: fc.uuid(),
  name: createTextArbitrary(30).filter((name) => name !== ''),
  unit: createTextArbitrary(10),
  archived: fc.boolean(),
  createdAt: timestampArbitrary,
});

export const reminderArbitrary = fc.record({
  id: fc.uuid(),
  hour: fc.nat(23),
  minute: fc.nat(59),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  label: createTextArbitrary(40),
  enabled: fc.boolean(),
  osNotificationIds: fc.constant([]),
});

export const diaryArbitrary = fc
  .record({
    entries: fc.uniqueArray(entryArbitrary, {
      selector: ({ id }) => id,
      maxLength: 20,
      size: 'max',
    }),
    dayContexts: fc.uniqueArray(dayContextArbitrary, { selector: ({ date }) => date }),
    personalInputs: fc.uniqueArray(personalInputArbitrary, {
      selector: ({ name }) => normalizeInputName(name),
    }),
    reminders: fc.array(reminderArbitrary, { maxLength: 5 }),
    coachDismissals: fc.subarray(['A1', 'T2'].map((ruleId) => ({ ruleId, dismissedUntil: NOW }))),
  })
  .map((diary) => ({
    ...diary,
    personalInputValues: diary.dayContexts.flatMap(({ date }, dayIndex) =>
      diary.personalInputs.map(({ id }, inputIndex) =>
        createPersonalInputValue(date, id, dayIndex + inputIndex),
      ),
    ),
  }));

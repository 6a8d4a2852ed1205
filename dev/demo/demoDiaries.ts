import {
  addDays,
  addMinutes,
  createTimestamp,
  extractLocalDate,
  isInFuture,
  type Timestamp,
} from '@/domain/dates';
import { EMPTY_DAY_CONTEXT_DRAFT } from '@/domain/dayContexts';
import { getEntryDate } from '@/domain/entries';
import * as limits from '@/domain/limits';
import type { DayContext, Entry, LogDataset, Reminder } from '@/domain/records';
import { SYMPTOM_CODES } from '@/domain/symptoms';
import type { Translate } from '@/locales/translator';

import { listInputIds, simulateDiary } from './simulateDiary';

type DemoDiary = LogDataset & { reminders: Reminder[] };
type DemoContext = { now: Timestamp; t: Translate };

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

function createEntry(
  occurredAt: Timestamp,
  bristolType: Entry['bristolType'],
  fields?: Partial<Entry>,
): Entry {
  const defaults = { urgency: 'none', straining: bristolType <= 2, note: '' } as const;
  return {
    ...defaults,
    id: `demo-${Date.parse(occurredAt)}`,
    occurredAt,
    bristolType,
    symptoms: [],
    createdAt: occurredAt,
    updatedAt: occurredAt,
    ...fields,
  };
}

function createDayContext(
  now: Timestamp,
  daysAgo: number,
  fields: Partial<DayContext>,
): DayContext {
  return {
    ...EMPTY_DAY_CONTEXT_DRAFT,
    date: addDays(extractLocalDate(now), -daysAgo),
    noMovement: false,
    updatedAt: now,
    ...fields,
  };
}

function createReminder(hour: number, weekdays: number[], label: string = ''): Reminder {
  return {
    id: `demo-${hour}`,
    hour,
    minute: 30,
    weekdays,
    label,
    enabled: true,
    osNotificationIds: [],
  };
}

/** A diary in which coffee loosens the next day's stool. */
function createEverydayDiary({ now, t }: DemoContext, dayCount: number): DemoDiary {
  const [coffeeId = ''] = listInputIds(1);
  const history = simulateDiary({
    seed: 4,
    endDate: addDays(extractLocalDate(now), -1),
    dayCount,
    inputCount: 1,
    effect: { factorId: coffeeId, lagDays: 1, size: 0.7 },
  });
  const entryDates = new Set(history.entries.map(getEntryDate));
  const coffee = {
    name: t('personalInputs.suggestions.coffee.name'),
    unit: t('personalInputs.suggestions.coffee.unit'),
  };
  return {
    entries: [
      ...history.entries,
      createEntry(addMinutes(now, -398), 4),
      createEntry(addMinutes(now, -135), 3, { symptoms: ['bloating', 'gas'] }),
    ],
    dayContexts: [
      ...history.dayContexts.map((day) => ({ ...day, noMovement: !entryDates.has(day.date) })),
      createDayContext(now, 0, {
        waterGlasses: 5,
        fibreMeals: 2,
        sleepHours: 7.5,
        stress: 2,
        exerciseMin: 30,
      }),
    ],
    personalInputs: history.personalInputs.map((input) => ({ ...input, ...coffee })),
    personalInputValues: history.personalInputValues,
    reminders: [
      createReminder(8, [1, 2, 3, 4, 5]),
      createReminder(20, EVERY_WEEKDAY, t('today.contextTitle')),
    ],
  };
}

/** Triggers the coach rules S1, A1, T1, T2 and T3. */
function createSymptomaticDiary({ now }: DemoContext): DemoDiary {
  const getTime = (daysAgo: number, hour: number): Timestamp =>
    createTimestamp(addDays(extractLocalDate(now), -daysAgo), { hour, minute: 5 * daysAgo });
  return {
    entries: [
      createEntry(getTime(6, 8), 2),
      createEntry(getTime(5, 19), 1, { symptoms: ['bloating'] }),
      createEntry(getTime(3, 9), 2, { symptoms: ['bloodRed'] }),
      createEntry(getTime(2, 18), 6, { urgency: 'strong', symptoms: ['cramping'] }),
      createEntry(getTime(1, 7), 7, { urgency: 'strong' }),
      createEntry(getTime(1, 13), 6, { urgency: 'mild' }),
    ],
    dayContexts: [
      createDayContext(now, 4, { waterGlasses: 3, noMovement: true }),
      createDayContext(now, 2, { waterGlasses: 4, stress: 4, sleepHours: 6 }),
      createDayContext(now, 1, { waterGlasses: 5, stress: 5, medsNote: 'Paracetamol 500 mg' }),
    ],
    personalInputs: [],
    personalInputValues: [],
    reminders: [],
  };
}

/** Every list and text is at its limit. */
function createMaximalDiary({ now, t }: DemoContext): DemoDiary {
  const createText = (length: number, prefix: string = ''): string =>
    prefix.padEnd(length, `${t('disclaimer.full')} `).trim();
  const history = simulateDiary({
    seed: 2,
    endDate: extractLocalDate(now),
    dayCount: 90,
    entriesPerDay: 22,
    inputCount: limits.MAX_ACTIVE_PERSONAL_INPUTS,
    entryNote: createText(limits.MAX_NOTE_LENGTH),
  });
  return {
    ...history,
    entries: history.entries
      .filter((entry) => !isInFuture(entry.occurredAt, now))
      .map((entry, index) =>
        index % 9 === 0 ? { ...entry, symptoms: [...SYMPTOM_CODES] } : entry,
      ),
    personalInputs: history.personalInputs.map((input, index) => ({
      ...input,
      name: createText(limits.MAX_INPUT_NAME_LENGTH, `${index + 10} `),
      unit: createText(limits.MAX_INPUT_UNIT_LENGTH),
    })),
    reminders: [7, 10, 13, 17, 21].map((hour) =>
      createReminder(hour, EVERY_WEEKDAY.slice(1), createText(limits.MAX_REMINDER_LABEL_LENGTH)),
    ),
  };
}

export const DEMO_DIARIES = {
  'Empty diary': () => ({}),
  'Six months': (context) => createEverydayDiary(context, 183),
  'Ten years': (context) => createEverydayDiary(context, 3653),
  'Symptomatic week': createSymptomaticDiary,
  'Every limit': createMaximalDiary,
} satisfies Record<string, (context: DemoContext) => Partial<DemoDiary>>;

export type DemoDiaryName = keyof typeof DEMO_DIARIES;

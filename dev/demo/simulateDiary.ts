import type { BristolType } from '@/domain/bristol';
import { createRange, createTimestamp, listDates, type LocalDate } from '@/domain/dates';
import { EMPTY_DAY_CONTEXT_DRAFT } from '@/domain/dayContexts';
import { MAX_ENTRIES_PER_DAY } from '@/domain/limits';
import { createPersonalInputValue } from '@/domain/personalInputs';
import type { DayContext, Entry, LogDataset } from '@/domain/records';
import type { SymptomCode } from '@/domain/symptoms';
import { CONTEXT_FACTOR_IDS } from '@/domain/trends/factors';

import { createRandom, type Random } from './random';

export type SimulationOptions = {
  seed: number;
  endDate: LocalDate;
  dayCount: number;
  /** The mean of a Poisson distribution; a day's count is limited to MAX_ENTRIES_PER_DAY. */
  entriesPerDay?: number;
  /** The diary has six day-context factors in addition. */
  inputCount?: number;
  /** Day-to-day autocorrelation of every factor and of stool form. */
  autocorrelation?: number;
  /** `size` is the shift in Bristol type per standard deviation of the factor. */
  effect?: { factorId: string; lagDays: number; size: number };
  missingContextShare?: number;
  entryNote?: string;
};

const MEAN_TYPE = 3.9;
const BETWEEN_DAY_DEVIATION = 0.8;
const BETWEEN_ENTRY_DEVIATION = 0.7;

/** About one day in five exceeds this z-score. */
const PERIOD_THRESHOLD = 0.85;
const SYMPTOM_PROBABILITIES: [SymptomCode, number][] = [
  ['bloating', 0.2],
  ['gas', 0.12],
  ['cramping', 0.06],
  ['incompleteEvacuation', 0.04],
];

export function listInputIds(inputCount: number): string[] {
  return Array.from(
    { length: inputCount },
    (_, index) => `input-${String(index).padStart(30, '0')}`,
  );
}

/** Returns the same diary for the same options. */
export function simulateDiary(options: SimulationOptions): LogDataset {
  const {
    endDate,
    dayCount,
    effect,
    entriesPerDay = 1.6,
    inputCount = 4,
    autocorrelation = 0.4,
    missingContextShare = 0.15,
  } = options;
  const random = createRandom(options.seed);
  const range = createRange(endDate, dayCount);
  const inputIds = listInputIds(inputCount);
  const createdAt = createTimestamp(range.startDate, { hour: 0, minute: 0 });

  // Element 0 of each series is the day before the range, which a next-day effect needs.
  const seriesById = new Map(
    ['stool', ...CONTEXT_FACTOR_IDS, ...inputIds].map((id) => [
      id,
      random.drawSeries(dayCount + 1, autocorrelation),
    ]),
  );
  const dataset: LogDataset = {
    entries: [],
    dayContexts: [],
    personalInputs: inputIds.map((id, index) => ({
      id,
      name: `Input ${index + 1}`,
      unit: '',
      archived: false,
      createdAt,
    })),
    personalInputValues: [],
  };

  listDates(range).forEach((date, dayIndex) => {
    const getZScore = (id: string, lagDays: number = 0): number =>
      seriesById.get(id)?.[dayIndex + 1 - lagDays] ?? 0;
    const shift = effect ? effect.size * getZScore(effect.factorId, effect.lagDays) : 0;
    const dayMeanType = MEAN_TYPE + BETWEEN_DAY_DEVIATION * getZScore('stool') + shift;
    const entryCount = Math.min(random.drawPoisson(entriesPerDay), MAX_ENTRIES_PER_DAY);
    for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
      dataset.entries.push(drawEntry(random, date, dayMeanType, options.entryNote ?? ''));
    }

    if (random.drawUniform() < missingContextShare) return;
    dataset.dayContexts.push(createDayContext(date, getZScore));
    for (const id of inputIds) {
      dataset.personalInputValues.push(
        createPersonalInputValue(date, id, roundToRange(2.5 + 1.3 * getZScore(id), 0, 50)),
      );
    }
  });
  return dataset;
}

function roundToRange(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, Math.round(value)));
}

function drawEntry(random: Random, date: LocalDate, dayMeanType: number, note: string): Entry {
  const { drawUniform, drawNormal } = random;
  const bristolType = roundToRange(
    dayMeanType + BETWEEN_ENTRY_DEVIATION * drawNormal(),
    1,
    7,
  ) as BristolType;
  const hour = drawUniform() < 0.6 ? 7.5 + drawNormal() : 16 + 3 * drawNormal();
  const occurredAt = createTimestamp(date, {
    hour: roundToRange(hour, 4, 23),
    minute: Math.floor(drawUniform() * 60),
  });
  return {
    id: random.drawId(),
    occurredAt,
    bristolType,
    urgency: bristolType >= 6 ? 'mild' : 'none',
    straining: bristolType <= 2,
    symptoms: SYMPTOM_PROBABILITIES.flatMap(([symptom, probability]) =>
      drawUniform() < probability ? symptom : [],
    ),
    note,
    createdAt: occurredAt,
    updatedAt: occurredAt,
  };
}

function createDayContext(date: LocalDate, getZScore: (factorId: string) => number): DayContext {
  return {
    ...EMPTY_DAY_CONTEXT_DRAFT,
    date,
    waterGlasses: roundToRange(6 + 1.8 * getZScore('waterGlasses'), 0, 30),
    fibreMeals: roundToRange(2 + getZScore('fibreMeals'), 0, 10),
    sleepHours: roundToRange(14.5 + 2 * getZScore('sleepHours'), 0, 32) / 2,
    stress: roundToRange(2.8 + getZScore('stress'), 1, 5),
    exerciseMin: 5 * roundToRange(6 + 3 * getZScore('exerciseMin'), 0, 120),
    period: getZScore('period') > PERIOD_THRESHOLD ? 'yes' : 'no',
    noMovement: false,
    updatedAt: createTimestamp(date, { hour: 0, minute: 0 }),
  };
}

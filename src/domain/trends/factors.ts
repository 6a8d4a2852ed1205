import { groupByKey } from '../collections';
import type { LocalDate } from '../dates';
import { NUMERIC_CONTEXT_FIELDS } from '../dayContexts';
import type { DaySummary } from '../daySummaries';
import { sortPersonalInputs } from '../personalInputs';
import type { DayContext, LogDataset } from '../records';

export const CONTEXT_FACTOR_IDS = [...NUMERIC_CONTEXT_FIELDS, 'period'] as const;
export type ContextFactorId = (typeof CONTEXT_FACTOR_IDS)[number];

export type Factor = {
  /** A ContextFactorId, or the `id` of a personal input. */
  factorId: string;
  /** One element per day; null where no value was recorded. */
  values: (number | null)[];
};

const PERIOD_FACTOR_VALUES = { yes: 1, no: 0, na: null };

export function findContextFactorId(factorId: string): ContextFactorId | null {
  return CONTEXT_FACTOR_IDS.find((candidate) => candidate === factorId) ?? null;
}

/** Returns every factor, archived personal inputs included, with `values` aligned to `days`. */
export function extractFactors(dataset: LogDataset, days: DaySummary[]): Factor[] {
  const contextFactors = CONTEXT_FACTOR_IDS.map((factorId) => ({
    factorId,
    values: days.map(({ dayContext }) => dayContext && getContextValue(dayContext, factorId)),
  }));

  const valuesByInputId = groupByKey(dataset.personalInputValues, (value) => value.personalInputId);
  const inputFactors = sortPersonalInputs(dataset.personalInputs).map(({ id }) => {
    const countByDate = new Map<LocalDate, number>(
      valuesByInputId.get(id)?.map((value) => [value.dayContextDate, value.count]),
    );
    return { factorId: id, values: days.map(({ date }) => countByDate.get(date) ?? null) };
  });

  return [...contextFactors, ...inputFactors];
}

function getContextValue(dayContext: DayContext, factorId: ContextFactorId): number | null {
  return factorId === 'period' ? PERIOD_FACTOR_VALUES[dayContext.period] : dayContext[factorId];
}

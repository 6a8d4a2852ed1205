import { addDays, createRange, type LocalDate } from '@/domain/dates';
import { EMPTY_DAY_CONTEXT_DRAFT, getInitialPeriod, hasOnlyNoMovement } from '@/domain/dayContexts';
import { createPersonalInputValue, selectActiveInputs } from '@/domain/personalInputs';
import { dayContextSchema, type DayContextDraft } from '@/domain/records';
import type { Services } from '@/services/Services';
import type { StoreAccess } from '@/services/store/Store';

export type DayContextFormValues = DayContextDraft & {
  date: LocalDate;
  countByInputId: Record<string, number>;
};

export type DayContextFormData = {
  initialValues: DayContextFormValues;
  /** The latest non-empty `medsNote` before the form's date. */
  previousMedsNote: string | null;
};

const RECENT_CONTEXT_COUNT = 14;
const EARLIEST_DATE = '0000-01-01';

export async function loadDayContextForm(
  store: StoreAccess,
  date: LocalDate,
): Promise<DayContextFormData> {
  const values = await store.list('personalInputValues', { range: createRange(date, 1) });
  const countByInputId = Object.fromEntries(
    values.map((value) => [value.personalInputId, value.count]),
  );
  const [previousContext] = await store.list('dayContexts', {
    range: { startDate: EARLIEST_DATE, endDate: addDays(date, -1) },
    where: { field: 'medsNote', operator: '!=', value: '' },
    order: 'descending',
    limit: 1,
  });
  return {
    initialValues: { ...(await loadDraft(store, date)), date, countByInputId },
    previousMedsNote: previousContext?.medsNote ?? null,
  };
}

async function loadDraft(store: StoreAccess, date: LocalDate): Promise<DayContextDraft> {
  const storedContext = await store.get('dayContexts', date);
  if (storedContext && !hasOnlyNoMovement(storedContext)) return storedContext;
  const recentContexts = await store.list('dayContexts', {
    order: 'descending',
    limit: RECENT_CONTEXT_COUNT,
  });
  return { ...EMPTY_DAY_CONTEXT_DRAFT, period: getInitialPeriod(recentContexts) };
}

/** Stores the day context and a value for each active personal input, atomically. */
export function saveDayContext(
  { store, clock }: Services,
  { date, countByInputId, ...draft }: DayContextFormValues,
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const storedContext = await transaction.get('dayContexts', date);
    const noMovement = storedContext?.noMovement ?? false;
    await transaction.put(
      'dayContexts',
      dayContextSchema.parse({ ...draft, date, noMovement, updatedAt: clock.getNow() }),
    );

    const activeInputs = selectActiveInputs(await transaction.list('personalInputs'));
    await transaction.putMany(
      'personalInputValues',
      activeInputs.map(({ id }) => createPersonalInputValue(date, id, countByInputId[id] ?? 0)),
    );
  });
}

export function setNoMovement(
  { store, clock }: Services,
  { date, noMovement }: { date: LocalDate; noMovement: boolean },
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const storedContext = await transaction.get('dayContexts', date);
    const valueCount = await transaction.count('personalInputValues', {
      range: createRange(date, 1),
    });
    const hasOtherData = valueCount > 0 || (storedContext && !hasOnlyNoMovement(storedContext));
    if (!noMovement && !hasOtherData) return transaction.delete('dayContexts', date);

    const draft = storedContext ?? EMPTY_DAY_CONTEXT_DRAFT;
    return transaction.put('dayContexts', {
      ...draft,
      date,
      noMovement,
      updatedAt: clock.getNow(),
    });
  });
}

import { createRange, type LocalDate } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { MAX_ACTIVE_PERSONAL_INPUTS } from '@/domain/limits';
import {
  normalizeInputName,
  selectActiveInputs,
  sortPersonalInputs,
} from '@/domain/personalInputs';
import { personalInputSchema, type PersonalInput, type PersonalInputDraft } from '@/domain/records';
import type { Services } from '@/services/Services';
import type { StoreAccess } from '@/services/store/Store';

export type PersonalInputDetails = PersonalInput & { valueCount: number };
export type InputCount = PersonalInput & { count: number };

export async function loadPersonalInputs(store: StoreAccess): Promise<PersonalInput[]> {
  return sortPersonalInputs(await store.list('personalInputs'));
}

/** Returns the inputs that have a count above zero on `date`. */
export async function loadInputCounts(store: StoreAccess, date: LocalDate): Promise<InputCount[]> {
  const inputs = await loadPersonalInputs(store);
  const values = await store.list('personalInputValues', { range: createRange(date, 1) });
  return inputs.flatMap((input) => {
    const count = values.find((value) => value.personalInputId === input.id)?.count;
    return count ? { ...input, count } : [];
  });
}

export async function loadPersonalInput(
  store: StoreAccess,
  id: string,
): Promise<PersonalInputDetails | null> {
  const input = await store.get('personalInputs', id);
  const valueCount = await store.count('personalInputValues', {
    where: { field: 'personalInputId', operator: '=', value: id },
  });
  return input && { ...input, valueCount };
}

/** Creates, renames, archives or restores an input. */
export function savePersonalInput(
  { store, clock, createId }: Services,
  draft: PersonalInputDraft & { id?: string },
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const id = draft.id ?? createId();
    const storedInputs = await transaction.list('personalInputs');
    const createdAt = storedInputs.find((stored) => stored.id === id)?.createdAt ?? clock.getNow();
    const input = personalInputSchema.parse({ ...draft, id, createdAt });

    const otherInputs = storedInputs.filter((stored) => stored.id !== id);
    if (
      otherInputs.some(({ name }) => normalizeInputName(name) === normalizeInputName(input.name))
    ) {
      throw new ValidationError('duplicateInputName', `The name of input ${id} is not unique`);
    }
    const activeCount = selectActiveInputs([...otherInputs, input]).length;
    if (activeCount > MAX_ACTIVE_PERSONAL_INPUTS) {
      throw new ValidationError(
        'activeInputLimit',
        `Active input count ${activeCount} exceeds ${MAX_ACTIVE_PERSONAL_INPUTS}`,
      );
    }
    await transaction.put('personalInputs', input);
  });
}

export function deletePersonalInput({ store }: Services, id: string): Promise<void> {
  return store.delete('personalInputs', id);
}

import { createRange, isInFuture } from '@/domain/dates';
import { getEntryDate } from '@/domain/entries';
import { ValidationError } from '@/domain/errors';
import { MAX_ENTRIES_PER_DAY } from '@/domain/limits';
import { entrySchema, type Entry, type EntryDraft } from '@/domain/records';
import type { Services } from '@/services/Services';

/** Updates the entry with `draft.id`, or creates an entry when `draft` has no `id`. */
export async function saveEntry(
  { store, clock, createId }: Services,
  draft: EntryDraft & { id?: string },
): Promise<Entry> {
  const now = clock.getNow();
  if (isInFuture(draft.occurredAt, now)) {
    throw new ValidationError('futureTime', `occurredAt ${draft.occurredAt} is later than ${now}`);
  }

  return store.runTransaction(async (transaction) => {
    const id = draft.id ?? createId();
    const date = getEntryDate(draft);
    const otherEntryCount = await transaction.count('entries', {
      range: createRange(date, 1),
      where: { field: 'id', operator: '!=', value: id },
    });
    if (otherEntryCount >= MAX_ENTRIES_PER_DAY) {
      throw new ValidationError(
        'dailyEntryLimit',
        `${date} already has ${otherEntryCount} entries`,
      );
    }

    const storedEntry = await transaction.get('entries', id);
    const createdAt = storedEntry?.createdAt ?? now;
    const entry = entrySchema.parse({ ...draft, id, createdAt, updatedAt: now });
    await transaction.put('entries', entry);
    return entry;
  });
}

export function deleteEntry({ store }: Services, id: string): Promise<void> {
  return store.delete('entries', id);
}

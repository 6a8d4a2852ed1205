import { adjustCount, countByKey, indexByKey } from '../collections';
import { getEpochMs, type Timestamp } from '../dates';
import { getEntryDate } from '../entries';
import { MAX_ACTIVE_PERSONAL_INPUTS, MAX_ENTRIES_PER_DAY, MAX_REMINDERS } from '../limits';
import { normalizeInputName, selectActiveInputs, sortPersonalInputs } from '../personalInputs';
import type { DayContext, Entry, PersonalInput, Reminder } from '../records';

/** What a restore does with the records of one table. Unlisted records are already stored. */
export type MergeResult<StoredRecord> = {
  added: StoredRecord[];
  updated: StoredRecord[];
  /** Records that would exceed a limit. */
  overLimit: StoredRecord[];
};

function mergeByUpdatedAt<StoredRecord extends { updatedAt: Timestamp }>(
  stored: StoredRecord[],
  incoming: StoredRecord[],
  getKey: (record: StoredRecord) => string,
): MergeResult<StoredRecord> {
  const storedByKey = indexByKey(stored, getKey);
  return {
    added: incoming.filter((record) => !storedByKey.has(getKey(record))),
    updated: incoming.filter((record) => {
      const storedRecord = storedByKey.get(getKey(record));
      return storedRecord && getEpochMs(record.updatedAt) > getEpochMs(storedRecord.updatedAt);
    }),
    overLimit: [],
  };
}

export function mergeDayContexts(
  stored: DayContext[],
  incoming: DayContext[],
): MergeResult<DayContext> {
  return mergeByUpdatedAt(stored, incoming, ({ date }) => date);
}

export function mergeEntries(stored: Entry[], incoming: Entry[]): MergeResult<Entry> {
  const candidates = mergeByUpdatedAt(stored, incoming, ({ id }) => id);
  const storedDateById = new Map(stored.map((entry) => [entry.id, getEntryDate(entry)]));
  const countByDate = countByKey(stored, getEntryDate);
  const result: MergeResult<Entry> = { added: [], updated: [], overLimit: [] };

  // Updates come first: one that moves an entry to another date frees capacity for an addition.
  for (const entry of [...candidates.updated, ...candidates.added]) {
    const date = getEntryDate(entry);
    const storedDate = storedDateById.get(entry.id);
    if (date !== storedDate && (countByDate.get(date) ?? 0) >= MAX_ENTRIES_PER_DAY) {
      result.overLimit.push(entry);
      continue;
    }
    adjustCount(countByDate, date, 1);
    if (storedDate) {
      adjustCount(countByDate, storedDate, -1);
      result.updated.push(entry);
    } else {
      result.added.push(entry);
    }
  }
  return result;
}

/** Maps the `id` of each incoming input to the `id` that it has in the store after the restore. */
export function mapInputIds(
  stored: PersonalInput[],
  incoming: PersonalInput[],
  createId: () => string,
): Map<string, string> {
  const storedByName = indexByKey(stored, ({ name }) => normalizeInputName(name));
  const findIdByName = ({ name }: PersonalInput): string | undefined =>
    storedByName.get(normalizeInputName(name))?.id;
  const idsMatchedByName = new Set(incoming.map(findIdByName));

  // Without a name match the id is kept, which also matches an input renamed since the backup.
  return new Map(
    incoming.map((input) => [
      input.id,
      findIdByName(input) ?? (idsMatchedByName.has(input.id) ? createId() : input.id),
    ]),
  );
}

export function mergePersonalInputs(
  stored: PersonalInput[],
  incoming: PersonalInput[],
): MergeResult<PersonalInput> {
  const storedIds = new Set(stored.map(({ id }) => id));
  const newInputs = sortPersonalInputs(incoming).filter(({ id }) => !storedIds.has(id));
  const capacity = MAX_ACTIVE_PERSONAL_INPUTS - selectActiveInputs(stored).length;
  const overLimit = selectActiveInputs(newInputs).slice(capacity);
  return { added: newInputs.filter((input) => !overLimit.includes(input)), updated: [], overLimit };
}

export function mergeReminders(stored: Reminder[], incoming: Reminder[]): MergeResult<Reminder> {
  const newReminders = incoming
    .filter((reminder) => !stored.some((other) => isSameReminder(reminder, other)))
    .map((reminder) => ({ ...reminder, osNotificationIds: [] }));
  const capacity = MAX_REMINDERS - stored.length;
  return {
    added: newReminders.slice(0, capacity),
    updated: [],
    overLimit: newReminders.slice(capacity),
  };
}

function isSameReminder(left: Reminder, right: Reminder): boolean {
  return left.id === right.id || getScheduleKey(left) === getScheduleKey(right);
}

function getScheduleKey({ hour, minute, weekdays }: Reminder): string {
  return `${hour}:${minute} ${[...weekdays].sort().join()}`;
}

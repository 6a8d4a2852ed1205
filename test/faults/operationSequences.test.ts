import * as fc from 'fast-check';

import { countByKey } from '@/domain/collections';
import { getEntryDate } from '@/domain/entries';
import { selectActiveInputs } from '@/domain/personalInputs';
import { restoreBackup } from '@/operations/backup';
import { saveDayContext, setNoMovement } from '@/operations/dayContexts';
import { deleteEntry, saveEntry } from '@/operations/entries';
import { loadSnapshot } from '@/operations/loadRecords';
import { deletePersonalInput, savePersonalInput } from '@/operations/personalInputs';
import { deleteReminder, saveReminder } from '@/operations/reminders';
import {
  dateArbitrary,
  dayContextArbitrary,
  diaryArbitrary,
  entryArbitrary,
  PROPERTY_OPTIONS,
  reminderArbitrary,
} from '@test/arbitraries';
import { buildEntries, buildPersonalInputs, buildReminders, NOW } from '@test/builders';
import { createSqliteTestServices, createTestServices } from '@test/services';

/** One record below each limit. */
const INITIAL_RECORDS = {
  entries: buildEntries(19),
  personalInputs: buildPersonalInputs(19),
  reminders: buildReminders(4),
};

function createIdArbitrary([storedRecord]) {
  return fc.constantFrom(storedRecord.id, 'a', 'b', 'c');
}

const entryId = createIdArbitrary(INITIAL_RECORDS.entries);
const inputId = createIdArbitrary(INITIAL_RECORDS.personalInputs);

const callArbitrary = fc.oneof(
  ...[
    [saveEntry, entryArbitrary],
    [
      saveEntry,
      fc.tuple(entryArbitrary, entryId).map(([entry, id]) => ({ ...entry, id, occurredAt: NOW })),
    ],
    [deleteEntry, entryId],
    [
      saveDayContext,
      dayContextArbitrary.map((dayContext) => ({ ...dayContext, countByInputId: { a: 2 } })),
    ],
    [setNoMovement, fc.record({ date: dateArbitrary, noMovement: fc.boolean() })],
    [
      savePersonalInput,
      fc.record({
        id: inputId,
        name: fc.constantFrom('Tea', 'TEA', 'Milk', 'Wine'),
        unit: fc.constant(''),
        archived: fc.boolean(),
      }),
    ],
    [deletePersonalInput, inputId],
    [saveReminder, reminderArbitrary],
    [deleteReminder, createIdArbitrary(INITIAL_RECORDS.reminders)],
    [
      restoreBackup,
      diaryArbitrary.map((diary) => ({ createdAt: NOW, tables: { ...diary, settings: [] } })),
    ],
  ].map(([operation, argument]) => fc.record({ operation: fc.constant(operation), argument })),
);

/** Runs `calls` concurrently, and returns each outcome and the resulting records. */
async function runConcurrently(services, calls) {
  const results = await Promise.allSettled(
    calls.map(({ operation, argument }) => operation(services, argument)),
  );
  return {
    errorMessages: results.map(({ reason }) => reason?.message),
    snapshot: await loadSnapshot(services.store),
  };
}

test('random concurrent operations keep both stores equal and within the limits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(callArbitrary, { maxLength: 5 })), async (batches) => {
      const sqliteServices = await createSqliteTestServices(INITIAL_RECORDS);
      const inMemoryServices = await createTestServices(INITIAL_RECORDS);
      for (const calls of batches) {
        const result = await runConcurrently(sqliteServices, calls);
        const { entries, personalInputs, reminders } = result.snapshot;

        expect(result).toEqual(await runConcurrently(inMemoryServices, calls));
        expect(Math.max(...countByKey(entries, getEntryDate).values())).toBeLessThanOrEqual(20);
        expect(selectActiveInputs(personalInputs).length).toBeLessThanOrEqual(20);
        expect(reminders.length).toBeLessThanOrEqual(5);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

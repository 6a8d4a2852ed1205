import { createRange } from '@/domain/dates';
import { createPersonalInputValue } from '@/domain/personalInputs';
import { loadSnapshot } from '@/operations/loadRecords';
import { writeSnapshot } from '@/operations/writeSnapshot';
import {
  buildDayContext,
  buildEntries,
  buildEntry,
  buildEntryOnDate,
  buildSnapshot,
  TODAY,
} from '@test/builders';
import { createInMemoryStore } from '@test/inMemoryStore';
import { readFixture } from '@test/readFixture';
import { openSqlJsConnection } from '@test/sqlJsConnection';

import { createSqliteStore } from './sqliteStore';

const { tables: SNAPSHOT } = JSON.parse(readFixture('backup-v1.json'));

describe.each([
  ['in-memory', createInMemoryStore],
  ['SQLite', () => createSqliteStore(openSqlJsConnection)],
])('the %s store', (_name, createStore) => {
  async function createSeededStore(records) {
    const store = createStore();
    await store.runTransaction((transaction) => writeSnapshot(transaction, records));
    return store;
  }

  test('returns the records of every collection as written', async () => {
    expect(await loadSnapshot(await createSeededStore(SNAPSHOT))).toEqual(SNAPSHOT);
  });

  test('returns null for a missing key', async () => {
    expect(await createStore().get('entries', 'missing')).toBeNull();
  });

  test('replaces the record with the same key', async () => {
    const store = await createSeededStore({ dayContexts: [buildDayContext({ stress: 1 })] });
    await store.put('dayContexts', buildDayContext({ stress: 5 }));
    expect(await store.list('dayContexts')).toMatchObject([{ stress: 5 }]);
  });

  test('includes both ends of a range', async () => {
    const entries = [5, 6, 7, 8].map((day) => buildEntryOnDate(`2027-01-0${day}`));
    const store = await createSeededStore({ entries });
    expect(await store.list('entries', { range: createRange('2027-01-07', 2) })).toEqual(
      entries.slice(1, 3),
    );
  });

  test('orders entries by instant', async () => {
    const latest = buildEntry({ occurredAt: '2027-01-07T20:00:00-08:00' });
    const store = await createSeededStore({
      entries: [latest, buildEntry({ occurredAt: '2027-01-08T07:00:00+11:00' })],
    });
    expect(await store.list('entries', { order: 'descending', limit: 1 })).toEqual([latest]);
  });

  test.each([
    ['=', 2],
    ['!=', 1],
  ])('counts the records where urgency %s mild', async (operator, expectedCount) => {
    const store = await createSeededStore({
      entries: [...buildEntries(2, { urgency: 'mild' }), buildEntry()],
    });
    expect(
      await store.count('entries', { where: { field: 'urgency', operator, value: 'mild' } }),
    ).toBe(expectedCount);
  });

  test.each([
    ['personalInputs', 'input-1'],
    ['dayContexts', '2026-12-01'],
  ])('deletes the values that reference a record in %s', async (collection, key) => {
    const store = await createSeededStore(SNAPSHOT);
    await store.delete(collection, key);
    expect(await store.count('personalInputValues')).toBe(0);
  });

  test('keeps the values when their input is replaced', async () => {
    const store = await createSeededStore(SNAPSHOT);
    await store.put('personalInputs', { ...SNAPSHOT.personalInputs[0], name: 'Espresso' });
    expect(await store.count('personalInputValues')).toBe(1);
  });

  test('rejects a value whose input does not exist', async () => {
    const store = await createSeededStore({ dayContexts: [buildDayContext()] });
    await expect(
      store.put('personalInputValues', createPersonalInputValue(TODAY, 'missing', 1)),
    ).rejects.toThrow('FOREIGN KEY');
  });

  test('rolls back a failed transaction without undoing a concurrent write', async () => {
    const store = createStore();
    const concurrentEntry = buildEntry();
    const failure = store.runTransaction(async (transaction) => {
      await transaction.put('entries', buildEntry());
      throw new Error('Task failed');
    });
    const concurrentWrite = store.put('entries', concurrentEntry);

    await expect(failure).rejects.toThrow('Task failed');
    await concurrentWrite;
    expect(await store.list('entries')).toEqual([concurrentEntry]);
  });

  test('writes more records than one batch holds', async () => {
    const store = await createSeededStore({ entries: buildEntries(501) });
    expect(await store.count('entries')).toBe(501);
  });

  test('clears every collection', async () => {
    const store = await createSeededStore(SNAPSHOT);
    await store.clear();
    expect(await loadSnapshot(store)).toEqual(buildSnapshot());
  });
});

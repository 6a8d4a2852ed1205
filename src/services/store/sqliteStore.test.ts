import { readFileSync } from 'node:fs';

import { createRange } from '@/domain/dates';
import { loadSnapshot } from '@/operations/loadRecords';
import { buildEntries, buildEntry, TODAY } from '@test/builders';
import { readFixture } from '@test/readFixture';
import { createSqliteTestServices } from '@test/services';
import { openSqlJsConnection } from '@test/sqlJsConnection';

import { createSqliteStore } from './sqliteStore';
import { buildList } from './statements';

describe('the bytes of the database file', () => {
  const NOTE = 'distinctive note text';

  async function containsNoteAfter(operation) {
    const entries = [
      ...buildEntries(5),
      buildEntry({ id: 'target', note: NOTE }),
      ...buildEntries(5),
    ];
    const { store, connection } = await createSqliteTestServices({ entries });
    await operation(store);
    return Buffer.from(connection.database.export()).includes(NOTE);
  }

  test('contain a stored note', async () => {
    expect(await containsNoteAfter(() => undefined)).toBe(true);
  });

  test('do not contain the note of a deleted entry', async () => {
    expect(await containsNoteAfter((store) => store.delete('entries', 'target'))).toBe(false);
  });

  test('do not contain a note after clear', async () => {
    expect(await containsNoteAfter((store) => store.clear())).toBe(false);
  });
});

test('opens a version 1 database file with every record', async () => {
  const store = createSqliteStore(() =>
    openSqlJsConnection(readFileSync('test/fixtures/database-v1.sqlite')),
  );
  expect(await loadSnapshot(store)).toEqual(JSON.parse(readFixture('backup-v1.json')).tables);
});

test('refuses a newer database and leaves it unchanged', async () => {
  const connection = await openSqlJsConnection(readFileSync('test/fixtures/database-v1.sqlite'));
  await connection.execAsync('PRAGMA user_version = 2');
  const expectedBytes = connection.database.export();

  await expect(createSqliteStore(async () => connection).clear()).rejects.toThrow(
    'Database user_version 2 exceeds supported version 1',
  );
  expect(Buffer.compare(connection.database.export(), expectedBytes)).toBe(0);
});

test('runs no write against a corrupt file', async () => {
  const content = 'not a database '.repeat(500);
  const connection = await openSqlJsConnection(Buffer.from(content));
  const execSpy = jest.spyOn(connection, 'execAsync');

  await expect(
    createSqliteStore(async () => connection).put('entries', buildEntry()),
  ).rejects.toThrow('file is not a database');
  expect(execSpy.mock.calls.flat()).toEqual([
    'PRAGMA foreign_keys = ON',
    'PRAGMA secure_delete = ON',
  ]);
});

test('opens the connection again after a failure', async () => {
  const store = createSqliteStore(
    jest.fn(openSqlJsConnection).mockRejectedValueOnce(new Error('Open failed')),
  );
  await expect(store.count('entries')).rejects.toThrow('Open failed');
  expect(await store.count('entries')).toBe(0);
});

test.each([
  ['entriesByDate', 'entries', { range: createRange(TODAY, 7) }],
  ['entriesByInstant', 'entries', { order: 'descending', limit: 1 }],
  [
    'dayContextsWithMedsNote',
    'dayContexts',
    { range: createRange(TODAY, 7), where: { field: 'medsNote', operator: '!=', value: '' } },
  ],
  ['(dayContextDate>', 'personalInputValues', { range: createRange(TODAY, 7) }],
])('the query plan uses %s', async (expectedDetail, collection, query) => {
  const { connection } = await createSqliteTestServices();
  const [sql, parameters] = buildList(collection, query);
  const [{ detail }] = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  expect(detail).toContain(expectedDetail);
});

import { chunk } from 'simple-statistics';

import { createTaskQueue } from '@/utils/taskQueue';

import { migrateDatabase } from './migrations/migrateDatabase';
import { runSqlTransaction, type SqlConnection } from './SqlConnection';
import { buildCount, buildDelete, buildGet, buildList, buildUpsert } from './statements';
import { COLLECTIONS, type Store, type Transaction } from './Store';
import { decodeRow } from './tables';

/** 250 rows of the widest table bind 2,750 parameters; SQLite allows 32,766. */
const ROWS_PER_STATEMENT = 250;

/** Opens and migrates the database on first use. After a failure, the next call tries again. */
export function createSqliteStore(openConnection: () => Promise<SqlConnection>): Store {
  const enqueueTask = createTaskQueue();
  let openedConnection: SqlConnection | null = null;
  let isInitialized = false;

  function runExclusively<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      openedConnection ??= await openConnection();
      if (!isInitialized) await initializeDatabase(openedConnection);
      isInitialized = true;
      return task(openedConnection);
    });
  }

  function runStatement<Result>(task: (access: Transaction) => Promise<Result>): Promise<Result> {
    return runExclusively((connection) => task(createAccess(connection)));
  }

  return {
    get: (collection, key) => runStatement((access) => access.get(collection, key)),
    list: (collection, query) => runStatement((access) => access.list(collection, query)),
    count: (collection, filter) => runStatement((access) => access.count(collection, filter)),
    put: (collection, record) => runStatement((access) => access.put(collection, record)),
    delete: (collection, key) => runStatement((access) => access.delete(collection, key)),
    runTransaction: (task) =>
      runExclusively((connection) =>
        runSqlTransaction(connection, () => task(createAccess(connection))),
      ),
    clear: () => runExclusively(clearDatabase),
  };
}

async function initializeDatabase(connection: SqlConnection): Promise<void> {
  await connection.execAsync('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows. This requires the default rollback journal: WAL keeps old pages.
  await connection.execAsync('PRAGMA secure_delete = ON');
  await migrateDatabase(connection);
}

async function clearDatabase(connection: SqlConnection): Promise<void> {
  await runSqlTransaction(connection, async () => {
    // Referencing tables first, so that no delete cascades row by row.
    for (const collection of COLLECTIONS.toReversed()) {
      await connection.execAsync(`DELETE FROM ${collection}`);
    }
  });
  await connection.execAsync('VACUUM');
}

function createAccess(connection: SqlConnection): Transaction {
  return {
    async get(collection, key) {
      const [row] = await connection.getAllAsync(...buildGet(collection, key));
      return row ? decodeRow(collection, row) : null;
    },
    async list(collection, query = {}) {
      const rows = await connection.getAllAsync(...buildList(collection, query));
      return rows.map((row) => decodeRow(collection, row));
    },
    async count(collection, filter = {}) {
      const [row] = await connection.getAllAsync(...buildCount(collection, filter));
      return Number(row?.rowCount);
    },
    async put(collection, record) {
      await connection.runAsync(...buildUpsert(collection, [record]));
    },
    async putMany(collection, records, onBatchWritten) {
      for (const batch of chunk(records, ROWS_PER_STATEMENT)) {
        await connection.runAsync(...buildUpsert(collection, batch));
        onBatchWritten?.(batch.length);
      }
    },
    async delete(collection, key) {
      await connection.runAsync(...buildDelete(collection, key));
    },
  };
}

import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlRow } from '@/services/store/SqlConnection';

export type SqlJsConnection = SqlConnection & {
  database: Database;
  statementCount: number;
  rowCount: number;
  /** The statement that would bring `statementCount` to this value throws and does not run. */
  failingStatementNumber: number | null;
};

/** Opens an in-memory SQLite database that counts its statements and the rows that they return. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(fileBytes);

  function countStatement(): void {
    connection.statementCount += 1;
    if (connection.statementCount === connection.failingStatementNumber) {
      throw new Error(`Injected failure of statement ${connection.statementCount}`);
    }
  }

  const connection: SqlJsConnection = {
    database,
    statementCount: 0,
    rowCount: 0,
    failingStatementNumber: null,
    async execAsync(sql) {
      countStatement();
      database.run(sql);
    },
    async runAsync(sql, parameters) {
      countStatement();
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      countStatement();
      const statement = database.prepare(sql, parameters);
      const rows: SqlRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
      statement.free();
      connection.rowCount += rows.length;
      return rows;
    },
    // sql.js does not expose sqlite3_get_autocommit; BEGIN fails only inside a transaction.
    async isInTransactionAsync() {
      try {
        database.run('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
  };
  return connection;
}

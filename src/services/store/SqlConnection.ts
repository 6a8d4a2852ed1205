export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** The subset of expo-sqlite's SQLiteDatabase that the store uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  isInTransactionAsync(): Promise<boolean>;
};

/**
 * expo-sqlite's `withTransactionAsync` discards the task's result and replaces its error when the
 * rollback fails. `withExclusiveTransactionAsync` opens a second connection without our PRAGMAs.
 */
export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as SQLITE_FULL.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

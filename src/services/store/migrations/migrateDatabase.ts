import { runSqlTransaction, type SqlConnection } from '../SqlConnection';
import { VERSION_1 } from './version1';

/** Element N holds the statements from `user_version` N to N + 1. Released elements never change. */
const MIGRATIONS = [VERSION_1];

export class NewerDatabaseError extends Error {
  constructor(userVersion: number) {
    super(`Database user_version ${userVersion} exceeds supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync('PRAGMA user_version', []);
  const userVersion = Number(row?.user_version);
  if (userVersion > MIGRATIONS.length) throw new NewerDatabaseError(userVersion);

  for (const [fromVersion, statements] of MIGRATIONS.entries()) {
    if (fromVersion < userVersion) continue;
    await runSqlTransaction(connection, async () => {
      for (const statement of statements) await connection.execAsync(statement);
      await connection.execAsync(`PRAGMA user_version = ${fromVersion + 1}`);
    });
  }
}

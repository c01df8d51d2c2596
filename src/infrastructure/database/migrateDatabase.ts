import type { SqliteConnection } from '../device/sqlite/Sqlite';
import { CREATE_TABLES } from './migrations/001_createTables';
import { CREATE_ARCHIVED_CLAIMS } from './migrations/002_createArchivedClaims';
import { runInTransaction } from './runInTransaction';

/** Append only: `user_version` stores how many of these scripts a database has run. */
const MIGRATIONS = [CREATE_TABLES, CREATE_ARCHIVED_CLAIMS];

export class NewerDatabaseError extends Error {}

/** Runs all pending migrations in one transaction, so that a failure changes nothing. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const rows = await connection.executeQuery('PRAGMA user_version', []);
  const version = Number(rows[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  if (version === MIGRATIONS.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    for (const script of MIGRATIONS.slice(version)) {
      await connection.executeScript(script);
    }
    await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

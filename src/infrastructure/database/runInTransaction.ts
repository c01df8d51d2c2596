import type { SqliteConnection } from '../device/sqlite/Sqlite';

/** Commits when `operation` resolves. Otherwise rolls back and rethrows the original error. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL or SQLITE_IOERR; ROLLBACK then fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqliteConnection, SqlValue } from './Sqlite';
import { createStatementCache } from './createStatementCache';

export function createSqliteConnection(database: SQLiteDatabase): SqliteConnection {
  const statementCache = createStatementCache(database);
  return {
    executeScript: (sql) => database.execAsync(sql),

    executeQuery: (sql, parameters) =>
      statementCache.runWithStatement(sql, async (statement) => {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return result.getAllAsync();
      }),

    async close() {
      await statementCache.finalizeStatements();
      await database.closeAsync();
    },
  };
}

import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqliteConnection, SqlValue } from './Sqlite';

export function createSqliteConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),

    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },

    close: () => database.closeAsync(),
  };
}

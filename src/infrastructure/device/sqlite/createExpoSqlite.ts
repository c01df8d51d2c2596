import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from './Sqlite';
import { createSqliteConnection } from './createSqliteConnection';

export const APP_DATABASE_NAME = 'mensio.db';

export function createExpoSqlite(): Sqlite {
  return {
    openAppDatabase: async () => createSqliteConnection(await openDatabaseAsync(APP_DATABASE_NAME)),

    async openDatabaseFile(uri) {
      // expo-sqlite joins the two parts again, and its native code decodes the resulting URI.
      const separatorIndex = uri.lastIndexOf('/');
      const directoryUri = uri.slice(0, separatorIndex);
      const fileName = uri.slice(separatorIndex + 1);
      const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
      return createSqliteConnection(database);
    },
  };
}

import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { Sqlite } from '../../../src/infrastructure/device/sqlite/Sqlite';
import { createExpoSqlite } from '../../../src/infrastructure/device/sqlite/createExpoSqlite';
import { createSqliteConnection } from '../../../src/infrastructure/device/sqlite/createSqliteConnection';

/** SQLite cannot reach `fileStorage`, so a database file is edited in memory and written back. */
export function createBrowserSqlite(fileStorage: FileStorage): Sqlite {
  return {
    ...createExpoSqlite(),
    async openDatabaseFile(uri) {
      const database = (await fileStorage.getFileSize(uri))
        ? await deserializeDatabaseAsync(await fileStorage.readBytes(uri))
        : await openDatabaseAsync(':memory:', { useNewConnection: true });
      const connection = createSqliteConnection(database);
      return {
        ...connection,
        async close() {
          await fileStorage.writeBytes(uri, await database.serializeAsync());
          await connection.close();
        },
      };
    },
  };
}

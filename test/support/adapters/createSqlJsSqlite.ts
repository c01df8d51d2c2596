import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';
import type { Sqlite, SqliteConnection } from '../../../src/infrastructure/device/sqlite/Sqlite';

async function loadDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  // sql.js writes into the array that it receives.
  return new sqlJs.Database(bytes && new Uint8Array(bytes));
}

function createConnection(database: Database, onClose?: () => void): SqliteConnection {
  let isOpen = true;

  function assertOpen(): void {
    if (!isOpen) {
      throw new Error('The SQLite connection is closed.');
    }
  }

  return {
    async executeScript(sql) {
      assertOpen();
      database.exec(sql);
    },
    async executeQuery(sql, parameters) {
      assertOpen();
      return database.exec(sql, parameters)[0]?.values ?? [];
    },
    async close() {
      assertOpen();
      isOpen = false;
      onClose?.();
    },
  };
}

/** The app database outlives its connections, so opening it again simulates a restart. */
export function createSqlJsSqlite(files: Map<string, Uint8Array>): Sqlite {
  let appDatabase: Promise<Database> | undefined;
  return {
    async openAppDatabase() {
      appDatabase ??= loadDatabase();
      return createConnection(await appDatabase);
    },
    async openDatabaseFile(uri) {
      const database = await loadDatabase(files.get(uri));
      return createConnection(database, () => {
        files.set(uri, database.export());
        database.close();
      });
    },
  };
}

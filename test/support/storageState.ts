import type { SqliteConnection } from '../../src/infrastructure/device/sqlite/Sqlite';
import type { FakeAdapters } from './adapters/createFakeAdapters';
import type { TestContext } from './createTestContext';

/** Returns the rows of every table that SQLite lists, by table name. */
export async function readTables({ sqlite }: FakeAdapters) {
  const connection: SqliteConnection = await sqlite.openAppDatabase();
  const names = await connection.executeQuery(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  const rowsByTable = {};
  for (const [name] of names) {
    rowsByTable[name] = await connection.executeQuery(`SELECT * FROM ${name} ORDER BY 1`, []);
  }
  return rowsByTable;
}

/** Returns every row and the URI of every file of a simulated phone. */
export async function readStorageState(adapters: FakeAdapters) {
  return {
    tables: await readTables(adapters),
    fileUris: [...adapters.fileStorage.files.keys()].sort(),
  };
}

/** Returns the URI of every stored and temporary file. */
export function listFileUris({ adapters }: TestContext) {
  return [...adapters.fileStorage.files.keys()];
}

import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { DeviceAdapters } from '../device/DeviceAdapters';
import type { SqliteConnection } from '../device/sqlite/Sqlite';
import type { ChangeListener, ChangeTopic, Database } from './Database';
import { migrateDatabase } from './migrateDatabase';
import { runInTransaction } from './runInTransaction';

type DatabaseAdapters = Pick<DeviceAdapters, 'sqlite' | 'clock' | 'crashReporter'>;

function createDatabase(connection: SqliteConnection, adapters: DatabaseAdapters): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const orm = drizzle(
    async (sql, parameters) => ({ rows: await connection.executeQuery(sql, parameters) }),
    // Drizzle reads casing only from its third argument, which follows the batch callback.
    undefined,
    { casing: 'snake_case' },
  );

  async function notifyListener(listener: ChangeListener, topics: ChangeTopic[]): Promise<void> {
    try {
      await listener(topics);
    } catch (error) {
      // The transaction is committed, so a listener's error must not fail the write.
      adapters.crashReporter.captureError(error);
    }
  }

  return {
    read: (operation) => mutex.runExclusive(() => operation({ orm })),

    async write(operation) {
      const changedTopics = new Set<ChangeTopic>();
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, () =>
          operation({ orm, writeTime: adapters.clock.getCurrentTime(), changedTopics }),
        ),
      );
      if (changedTopics.size > 0) {
        // One at a time, so that the screens reload before the background tasks start to read.
        for (const listener of [...listeners]) {
          await notifyListener(listener, [...changedTopics]);
        }
      }
      return result;
    },

    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    storedFilesMutex: new Mutex(),

    compactStorage: () =>
      mutex.runExclusive(() => connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),

    close: () => mutex.runExclusive(() => connection.close()),
  };
}

export async function openDatabase(adapters: DatabaseAdapters): Promise<Database> {
  const connection = await adapters.sqlite.openAppDatabase();
  try {
    await connection.executeScript('PRAGMA journal_mode = WAL');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection, adapters);
}

import { createFakeAdapters } from '../../../test/support/adapters/createFakeAdapters';
import { createFaultInjector } from '../../../test/support/createFaultInjector';
import { readTables } from '../../../test/support/storageState';
import { migrateDatabase, NewerDatabaseError } from './migrateDatabase';

it('changes nothing when any step fails', async () => {
  const adapters = createFakeAdapters();
  const { failEachStep } = createFaultInjector(adapters);
  const connection = await adapters.sqlite.openAppDatabase();

  const failedSteps = await failEachStep(
    () => migrateDatabase(connection),
    async () => {
      expect(await readTables(adapters)).toEqual({});
      expect(await connection.executeQuery('PRAGMA user_version', [])).toEqual([[0]]);
    },
  );

  expect(failedSteps.at(-1)).toBe('COMMIT');
});

it('rolls back a script that fails after its first statements', async () => {
  const adapters = createFakeAdapters();
  const connection = await adapters.sqlite.openAppDatabase();
  await connection.executeScript('CREATE TABLE uploaded_files (path TEXT)');

  await expect(migrateDatabase(connection)).rejects.toThrow('already exists');

  expect(await readTables(adapters)).toEqual({ uploaded_files: [] });
});

it('refuses the database of a newer version', async () => {
  const connection = await createFakeAdapters().sqlite.openAppDatabase();
  await connection.executeScript('PRAGMA user_version = 1000');

  await expect(migrateDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});

import { createFakeAdapters } from '../../../test/support/adapters/createFakeAdapters';
import { createFaultInjector } from '../../../test/support/createFaultInjector';
import { readTables } from '../../../test/support/storageState';
import { migrateDatabase, NewerDatabaseError } from './migrateDatabase';
import { CREATE_TABLES } from './migrations/001_createTables';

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

it('lists the receipts of the months that version 1 archived', async () => {
  const adapters = createFakeAdapters();
  const connection = await adapters.sqlite.openAppDatabase();
  await connection.executeScript(`${CREATE_TABLES}
    INSERT INTO month_archives VALUES
      ('2027-01', 'open', 0, NULL, 'EUR', 0, 0, 1, NULL, 0, '["a"]', '[]', '{}'),
      ('2027-02', 'archived', 0, NULL, 'EUR', 0, 0, 1, NULL, 0, '["a"]', '[]', '{}'),
      ('2027-03', 'archived', 0, NULL, 'EUR', 0, 0, 1, NULL, 0, '["b","a"]', '[]', '{}');
    PRAGMA user_version = 1`);

  await migrateDatabase(connection);

  expect((await readTables(adapters)).archived_claims).toEqual([
    ['a', 0, '2027-02', '2027-02'],
    ['a', 1, '2027-03', '2027-02'],
    ['b', 0, '2027-03', '2027-03'],
  ]);
});

it('refuses the database of a newer version', async () => {
  const connection = await createFakeAdapters().sqlite.openAppDatabase();
  await connection.executeScript('PRAGMA user_version = 1000');

  await expect(migrateDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});

import { openDatabaseAsync } from 'expo-sqlite';
import { createExpoSqlite } from './createExpoSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(executeForRawResultAsync) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn().mockResolvedValue() };
  openDatabaseAsync.mockResolvedValue({
    prepareAsync: async () => statement,
    closeAsync: jest.fn(),
  });
  return { statement, connection: await createExpoSqlite().openAppDatabase() };
}

it('returns the rows as arrays of column values', async () => {
  const { connection } = await openConnection(async () => ({
    getAllAsync: async () => [['Campus', 42]],
  }));

  expect(await connection.executeQuery('SELECT name, km FROM places', [])).toEqual([
    ['Campus', 42],
  ]);
});

it('finalises its statements when it closes', async () => {
  const { connection, statement } = await openConnection(async () => ({
    getAllAsync: async () => [],
  }));
  await connection.executeQuery('DELETE FROM places', []);

  await connection.close();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalises a statement that fails', async () => {
  const { connection, statement } = await openConnection(() =>
    Promise.reject(new Error('disk is full')),
  );

  await expect(connection.executeQuery('DELETE FROM places', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('opens a database file in its own directory, on a new connection', async () => {
  await createExpoSqlite().openDatabaseFile('file:///cache/My%20backups/Mensio.db');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'Mensio.db',
    { useNewConnection: true },
    'file:///cache/My%20backups',
  );
});

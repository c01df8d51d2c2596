import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { createTemporaryDatabase } from '../../test/support/sync/createTemporaryDatabase';

function spawnServer(databaseUrl) {
  return spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'main.ts')], {
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '', PORT: '0', LOG_LEVEL: 'info' },
  });
}

async function waitForExit(serverProcess) {
  const [errorOutput, [exitCode]] = await Promise.all([
    text(serverProcess.stderr),
    once(serverProcess, 'exit'),
  ]);
  return { exitCode, errorOutput };
}

it('exits with one line without DATABASE_URL', async () => {
  expect(await waitForExit(spawnServer(''))).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/^Cannot start the sync server: DATABASE_URL must .*\n$/),
  });
});

describe('with DATABASE_URL', () => {
  let database;

  beforeEach(async () => {
    database = await createTemporaryDatabase();
  });

  afterEach(() => database?.dropDatabase());

  it('exits with one line when the database does not exist', async () => {
    await database.dropDatabase();

    expect(await waitForExit(spawnServer(database.url))).toEqual({
      exitCode: 1,
      errorOutput: expect.stringMatching(/^Cannot start the sync server: .*mensio_test_.*\n$/),
    });
  });

  it('shuts down without an error on SIGTERM', async () => {
    const serverProcess = spawnServer(database.url);
    await once(serverProcess.stdout, 'data');

    serverProcess.kill('SIGTERM');

    expect(await waitForExit(serverProcess)).toEqual({ exitCode: 0, errorOutput: '' });
  });
});

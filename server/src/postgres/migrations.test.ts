import { createHash } from 'node:crypto';
import path from 'node:path';
import { runner as runMigrations } from 'node-pg-migrate';
import { createProtocolClient } from '../../../test/support/sync/createProtocolClient';
import {
  createTemporaryDatabase,
  executeSql,
} from '../../../test/support/sync/createTemporaryDatabase';
import { createServer } from '../createServer';
import { openPostgresStore } from './openPostgresStore';

const TOKEN = 'a'.repeat(64);
const TOKEN_HASH = createHash('sha256').update(TOKEN).digest('hex');
const ACCOUNT_ID = '0b0e7c1e-5a52-4f0b-9d53-3f6a1c2d4e5f';
// used_bytes counts 12 base64 characters, 4 bytes of media and 256 bytes for each of the 3 rows.
const INSERT_VERSION_1_ROWS = `
  INSERT INTO accounts (token_hash, public_id, last_changed_at, used_bytes)
  VALUES ('${TOKEN_HASH}', '${ACCOUNT_ID}', 2002, 784);
  INSERT INTO records VALUES (1, 1000, 2001, 'first', '/wAAQQ=='), (1, 2000, 2002, 'second', 'QkJC');
  INSERT INTO media VALUES (1, 'file', 'JPEG')`;

describe('a database of release 1.0.0', () => {
  let database, server, client;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await runMigrations({
      databaseUrl: database.url,
      dir: path.join(__dirname, '../../migrations'),
      direction: 'up',
      count: 1,
      migrationsTable: 'migrations',
      log: () => undefined,
    });
    await executeSql(database.url, INSERT_VERSION_1_ROWS);
    server = createServer(await openPostgresStore(database.url));
    client = createProtocolClient(await server.listen({ host: '127.0.0.1', port: 0 }), TOKEN);
  });

  afterAll(async () => {
    await server?.close();
    await database?.dropDatabase();
  });

  it('serves the same page', async () => {
    expect(await client.pullPage()).toEqual({
      records: [
        { id: 'first', updatedAt: '1970-01-01T00:00:01.000Z', payload: '/wAAQQ==' },
        { id: 'second', updatedAt: '1970-01-01T00:00:02.000Z', payload: 'QkJC' },
      ],
      nextSince: '1970-01-01T00:00:02.002Z',
      hasNextPage: false,
      accountId: ACCOUNT_ID,
    });
  });

  it('serves the same media', async () => {
    expect((await client.sendRequest('GET', '/media/file')).content.toString()).toBe('JPEG');
  });

  it('counts the decoded payloads against the quota', async () => {
    const rows = await executeSql(database.url, 'SELECT used_bytes::integer FROM accounts');

    expect(rows).toEqual([{ used_bytes: 779 }]);
  });
});

import {
  createEncryptedRecordFixtures,
  createProtocolClient,
} from '../../../test/support/sync/createProtocolClient';
import {
  createTemporaryDatabase,
  executeSql,
} from '../../../test/support/sync/createTemporaryDatabase';
import { createServer } from '../createServer';
import { openPostgresStore } from './openPostgresStore';

const TOKEN = 'a'.repeat(64);
const servers = [];
let database;

async function connectToNewServer() {
  const server = createServer(await openPostgresStore(database.url));
  servers.push(server);
  return createProtocolClient(await server.listen({ host: '127.0.0.1', port: 0 }), TOKEN);
}

beforeEach(async () => {
  database = await createTemporaryDatabase();
});

afterEach(async () => {
  await Promise.all(servers.splice(0).map((server) => server.close()));
  await database?.dropDatabase();
});

it('lets a cursor skip none of the pushes that two servers handle concurrently', async () => {
  const clients = await Promise.all([connectToNewServer(), connectToNewServer()]);
  let isPushing = true;
  const pushes = Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      clients[index % 2].pushRecords(createEncryptedRecordFixtures(index % 3 ? 1 : 98, `${index}`)),
    ),
  ).finally(() => (isPushing = false));

  const pulledIds = [];
  let page;
  let wasPushing;
  do {
    wasPushing = isPushing;
    page = await clients[0].pullPage(page?.nextSince);
    pulledIds.push(...page.records.map((record) => record.id));
  } while (wasPushing || page.hasNextPage);
  await pushes;

  expect([pulledIds.length, new Set(pulledIds).size]).toEqual([2000, 2000]);
});

it('finds stored records through an index when the statistics describe a small table', async () => {
  await (await connectToNewServer()).pushRecords(createEncryptedRecordFixtures(60, 'record'));
  await executeSql(database.url, 'ANALYZE');

  const [row] = await executeSql(
    database.url,
    `SELECT pg_stat_get_xact_numscans('records'::regclass) AS "sequentialScanCount"
      FROM accounts, save_records(token_hash, 1, 1000000, 0, 'record-0', '{4000000000000}', '', '{0,0}')`,
  );

  expect(row).toEqual({ sequentialScanCount: '0' });
});

it('stores only the SHA-256 of a token', async () => {
  await (await connectToNewServer()).pushRecords([]);

  const accounts = JSON.stringify(await executeSql(database.url, 'SELECT * FROM accounts'));

  expect(accounts).toContain('ffe054fe7ae0cb6dc65c3af9b61d5209f439851db43d0ba5997337df154668eb');
  expect(accounts).not.toContain(TOKEN);
});

it.each([
  ['/health', 503],
  ['/sync', 500],
])('responds to GET %s with %i without the database', async (path, expectedStatus) => {
  const client = await connectToNewServer();

  await database.dropDatabase();

  expect((await client.sendRequest('GET', path)).statusCode).toBe(expectedStatus);
});

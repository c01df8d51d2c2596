import { createMemoryStore } from '../../dev/sync/createMemoryStore';
import {
  createEncryptedRecordFixture,
  createProtocolClient,
} from '../../test/support/sync/createProtocolClient';
import { createServer } from './createServer';

let server;

function startServer(options = {}, store = createMemoryStore()) {
  server = createServer(store, options);
  return server.listen({ host: '127.0.0.1', port: 0 });
}

function createFailingStore(error) {
  return { ...createMemoryStore(), saveRecords: () => Promise.reject(error) };
}

afterEach(() => server.close());

it.each([
  ['no token', {}],
  ['a short token', { authorization: `Bearer ${'a'.repeat(63)}` }],
  ['a token that is not hexadecimal', { authorization: `Bearer ${'g'.repeat(64)}` }],
  ['another scheme', { authorization: `Basic ${'a'.repeat(64)}` }],
])('responds to a request with %s with 401', async (_title, headers) => {
  const response = await fetch(`${await startServer()}/sync`, { headers });

  expect(response.status).toBe(401);
});

it('reports its health without a token', async () => {
  expect((await fetch(`${await startServer()}/health`)).status).toBe(200);
});

it('accepts a DELETE that has a JSON content type and no body', async () => {
  const headers = { authorization: `Bearer ${'a'.repeat(64)}`, 'content-type': 'application/json' };

  const response = await fetch(`${await startServer()}/sync`, { method: 'DELETE', headers });

  expect(response.status).toBe(204);
});

it('responds with 429 past the rate limit', async () => {
  const client = createProtocolClient(await startServer({ rateLimitPerMinute: 1 }));
  await client.pullPage();

  expect((await client.sendRequest('GET', '/media/file')).statusCode).toBe(429);
});

it('applies the rate limit to each token separately', async () => {
  const serverUrl = await startServer({ rateLimitPerMinute: 1 });
  await createProtocolClient(serverUrl).pullPage();

  expect((await createProtocolClient(serverUrl).sendRequest('GET', '/sync')).statusCode).toBe(200);
});

it('hides the cause of an unexpected error from the client', async () => {
  const serverUrl = await startServer({}, createFailingStore(new Error('relation is missing')));

  const response = await createProtocolClient(serverUrl).pushRecords([]);

  expect(response.statusCode).toBe(500);
  expect(response.parseJson()).toEqual({
    code: 'INTERNAL_ERROR',
    message: 'Internal server error',
  });
});

it('logs a failed push without its token or payload', async () => {
  let log = '';
  const logger = { stream: { write: (line) => (log += line) } };
  const error = Object.assign(new Error('insert failed'), { detail: 'Failing row: U0VDUkVU' });
  const client = createProtocolClient(await startServer({ logger }, createFailingStore(error)));

  await client.pushRecords([createEncryptedRecordFixture({ payload: 'U0VDUkVU' })]);

  expect(log).toContain('insert failed');
  expect(log).not.toContain('U0VDUkVU');
  expect(log).not.toContain(client.token);
});

it('logs the method, path and status of a request', async () => {
  const entries = [];
  const logger = { stream: { write: (line) => entries.push(JSON.parse(line)) } };
  const client = createProtocolClient(await startServer({ logger }));

  await client.pushRecords([]);

  expect(entries.at(-1)).toMatchObject({
    req: { method: 'POST', url: '/sync' },
    res: { statusCode: 200 },
  });
});

it('finishes a request in progress when it closes', async () => {
  const store = {
    ...createMemoryStore(),
    async saveRecords() {
      void server.close();
      await new Promise(setImmediate);
      return { accountId: 'account' };
    },
  };

  const response = await createProtocolClient(await startServer({}, store)).pushRecords([]);

  expect(response.statusCode).toBe(200);
});

import { startDevelopmentSyncServer } from './startDevelopmentSyncServer';

let server;

beforeEach(async () => {
  server = await startDevelopmentSyncServer({ port: 0, host: '127.0.0.1' });
});

afterEach(() => server.close());

function putFault(fault) {
  return fetch(`${server.url}/dev/fault`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ fault }),
  });
}

function pullPage() {
  return fetch(`${server.url}/sync`, { headers: { authorization: `Bearer ${'a'.repeat(64)}` } });
}

it.each([
  ['none', 200],
  ['error', 500],
  ['refusal', 401],
])('responds under the fault "%s" with %i', async (fault, expectedStatus) => {
  await putFault(fault);

  expect((await pullPage()).status).toBe(expectedStatus);
});

it('rejects an unknown fault', async () => {
  expect((await putFault('unknown')).status).toBe(400);
});

it('lets a browser read the status of a simulated failure', async () => {
  await putFault('refusal');

  expect((await pullPage()).headers.get('access-control-allow-origin')).toBe('*');
});

it('accepts a preflight request during a fault', async () => {
  await putFault('error');

  const response = await fetch(`${server.url}/media/file`, {
    method: 'OPTIONS',
    headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' },
  });

  expect(response.status).toBe(204);
});

import { RECEIPT_PATH } from '../../../test/support/fixtures';
import { pairDevices, startPairedDevices } from '../../../test/support/sync/pairDevices';
import { dropConnection } from '../../../test/support/sync/startTestSyncServer';
import { CancellationError } from '../Progress';
import { eraseServerAccount, eraseServerCopy } from './eraseServerCopy';
import { loadSyncSettings, restartSyncWithNewKey } from './syncSettings';

let server, phone, tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
  await tablet.saveReceiptWithFile();
  await tablet.syncOnce();
  server.requests.length = 0;
});

afterEach(() => server.close());

describe('eraseServerCopy', () => {
  it('first downloads what this device lacks', async () => {
    await eraseServerCopy(phone);

    expect(phone.readFile(RECEIPT_PATH)).toBe('photo');
  });

  it('turns sync off and deletes the key', async () => {
    await eraseServerCopy(phone);

    expect(await loadSyncSettings(phone)).toMatchObject({
      isEnabled: false,
      canEraseServerCopy: false,
    });
  });

  it('lets the devices pair again afterwards', async () => {
    await eraseServerCopy(phone);

    await pairDevices(server.url, phone, tablet);

    expect((await tablet.syncOnce()).state).toBe('upToDate');
  });

  it('pauses another device', async () => {
    await eraseServerCopy(phone);

    expect(await tablet.syncOnce()).toEqual({ state: 'paused', reason: 'erased' });
  });

  it('deletes nothing on another device', async () => {
    await eraseServerCopy(phone);
    await tablet.syncOnce();

    expect(tablet.readFile(RECEIPT_PATH)).toBe('photo');
  });

  it('lets the paused device upload its data under a new key', async () => {
    await eraseServerCopy(phone);

    await restartSyncWithNewKey(tablet);
    await tablet.syncOnce();

    expect(server.listRequests('PUT')).toHaveLength(1);
  });

  it('erases nothing when a download fails', async () => {
    server.interceptors.beforeHandler = (request, reply) =>
      request.url.startsWith('/media') && dropConnection(request, reply);

    await expect(eraseServerCopy(phone)).rejects.toThrow('sync.reasons.network');

    expect(server.listRequests('DELETE')).toHaveLength(0);
  });

  it('erases nothing when the user cancels', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(eraseServerCopy(phone, options)).rejects.toThrow(CancellationError);

    expect(server.listRequests('DELETE')).toHaveLength(0);
  });

  it('succeeds when the copy is already erased', async () => {
    await eraseServerAccount(tablet);

    await eraseServerCopy(phone);

    expect((await loadSyncSettings(phone)).isEnabled).toBe(false);
  });
});

describe('eraseServerAccount', () => {
  it('downloads nothing', async () => {
    await eraseServerAccount(phone);

    expect(server.requests.map(({ method, url }) => `${method} ${url}`)).toEqual(['DELETE /sync']);
  });

  it('reports a refusal', async () => {
    server.setFault('refusal');

    await expect(eraseServerAccount(phone)).rejects.toThrow('sync.reasons.refused');
  });
});

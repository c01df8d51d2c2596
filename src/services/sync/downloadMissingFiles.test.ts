import { RECEIPT_PATH } from '../../../test/support/fixtures';
import { startPairedDevices } from '../../../test/support/sync/pairDevices';
import { dropConnection } from '../../../test/support/sync/startTestSyncServer';
import { CancellationError } from '../Progress';
import { downloadMissingFiles } from './downloadMissingFiles';
import { disableSync } from './syncSettings';

let server, phone, tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
  await phone.saveReceiptWithFile();
  await phone.syncOnce();
  server.requests.length = 0;
});

afterEach(() => server.close());

it('downloads the files that the server has and leaves the others missing', async () => {
  const paths = ['receipts/unknown.jpg', RECEIPT_PATH];

  await downloadMissingFiles(tablet, paths);

  expect(paths.map(tablet.readFile)).toEqual([undefined, 'photo']);
});

it('replaces an empty file', async () => {
  await tablet.writeFile(RECEIPT_PATH, '');

  await downloadMissingFiles(tablet, [RECEIPT_PATH]);

  expect(tablet.readFile(RECEIPT_PATH)).toBe('photo');
});

it('leaves a file missing when the server is unreachable', async () => {
  server.interceptors.beforeHandler = dropConnection;

  await downloadMissingFiles(tablet, [RECEIPT_PATH]);

  expect(tablet.readFile(RECEIPT_PATH)).toBeUndefined();
});

it('makes no request for a file that the device has', async () => {
  await downloadMissingFiles(phone, [RECEIPT_PATH]);

  expect(server.requests).toHaveLength(0);
});

it('makes no request with sync off', async () => {
  await disableSync(tablet);

  await downloadMissingFiles(tablet, [RECEIPT_PATH]);

  expect(server.requests).toHaveLength(0);
});

it('rejects when the user cancels', async () => {
  const controller = new AbortController();
  server.interceptors.beforeHandler = () => controller.abort();

  await expect(
    downloadMissingFiles(tablet, [RECEIPT_PATH], { signal: controller.signal }),
  ).rejects.toThrow(CancellationError);
});

import {
  createDayEntryFixture,
  createMonthArchiveFixture,
  createReceiptFixture,
  RECEIPT_PATH,
} from '../../../../test/support/fixtures';
import { listFileUris } from '../../../../test/support/storageState';
import { startPairedDevices, syncInOrder } from '../../../../test/support/sync/pairDevices';
import { dropConnection } from '../../../../test/support/sync/startTestSyncServer';
import { createFileCleanup } from '../../startup/createFileCleanup';
import { openSyncConnection } from './openSyncConnection';

const MEGABYTE = 1024 * 1024;
const TWO_PART_TEXT = 'abc'.repeat(MEGABYTE);
const DAY_MS = 86_400_000;

let server, phone, tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
});

afterEach(() => server.close());

function listUploadedIds() {
  return server.listRequests('PUT').map((request) => request.params.id);
}

function dropRequests(method, urlPattern) {
  server.interceptors.beforeHandler = (request, reply) =>
    request.method === method && urlPattern.test(request.url) && dropConnection(request, reply);
}

it.each([0, 5, 2 * MEGABYTE, 9 * MEGABYTE])('carries a file of %i bytes', async (byteCount) => {
  const text = ''.padEnd(byteCount, 'abcdefg');
  await phone.saveReceiptWithFile(createReceiptFixture(), text);

  await syncInOrder(phone, tablet);

  expect(tablet.readFile(RECEIPT_PATH) === text).toBe(true);
});

it('carries the ZIP of an archive', async () => {
  await phone.writeFile('archives/a.zip', 'zip');
  await phone.saveRecord('monthArchive', createMonthArchiveFixture({ zipPath: 'archives/a.zip' }));

  await syncInOrder(phone, tablet);

  expect(tablet.readFile('archives/a.zip')).toBe('zip');
});

it('holds back only the receipt when its upload fails', async () => {
  await phone.saveReceiptWithFile();
  await phone.saveRecord('dayEntry', createDayEntryFixture());
  dropRequests('PUT', /media/);

  await syncInOrder(phone, tablet);

  expect(await tablet.findRecord('receipt', 'receipt-1')).toBeUndefined();
  expect(await tablet.findRecord('dayEntry', '2027-03-18')).toBeDefined();
});

it.each([/-0$/, /-1$/])('completes an upload that failed at part %p', async (partPattern) => {
  await phone.saveReceiptWithFile(createReceiptFixture(), TWO_PART_TEXT);
  dropRequests('PUT', partPattern);
  await phone.syncOnce();
  server.interceptors.beforeHandler = undefined;

  await syncInOrder(phone, tablet);

  expect(tablet.readFile(RECEIPT_PATH)?.length).toBe(3_145_728);
});

it('uploads a file again with its record when the server lacks it', async () => {
  await phone.saveReceiptWithFile();
  await phone.syncOnce();
  await (await openSyncConnection(phone)).client.deleteMedia(listUploadedIds()[0]);

  await phone.saveRecord('receipt', createReceiptFixture({ merchant: 'Café' }));
  await syncInOrder(phone, tablet);

  expect(tablet.readFile(RECEIPT_PATH)).toBe('photo');
});

it('uploads a file that is restored after its record was pushed', async () => {
  await phone.saveRecord('receipt', createReceiptFixture());
  await syncInOrder(phone, tablet);

  await phone.writeFile(RECEIPT_PATH, 'restored');
  await syncInOrder(phone, tablet);

  expect(tablet.readFile(RECEIPT_PATH)).toBe('restored');
});

it('announces each downloaded file, newest first', async () => {
  const months = ['2027-01', '2027-03'];
  for (const month of months) {
    await phone.saveReceiptWithFile(createReceiptFixture({ id: month, month }));
  }
  const storedMonths = [];
  tablet.database.addChangeListener((topics) => {
    if (topics.includes('file')) {
      storedMonths.push(months.filter((month) => tablet.readFile(`receipts/${month}.jpg`)));
    }
  });

  await syncInOrder(phone, tablet);

  expect(storedMonths).toEqual([['2027-03'], ['2027-01', '2027-03']]);
});

it('leaves no partial file after an interrupted download', async () => {
  await phone.saveReceiptWithFile(createReceiptFixture(), TWO_PART_TEXT);

  dropRequests('GET', /-1$/);

  await syncInOrder(phone, tablet);

  expect(listFileUris(tablet)).toEqual([]);
});

it('removes at launch the partial download of a process that was killed', async () => {
  await phone.saveReceiptWithFile();
  dropRequests('GET', /media/);
  // A killed process does not reach its deleteFile call.
  jest.spyOn(tablet.adapters.fileStorage, 'deleteFile').mockResolvedValueOnce();
  await syncInOrder(phone, tablet);
  const fileCleanup = createFileCleanup(tablet);

  fileCleanup.start();
  await fileCleanup.stop();

  expect(listFileUris(tablet)).toEqual([]);
});

it('does not accept the content of one file as another', async () => {
  await phone.saveReceiptWithFile(createReceiptFixture({ id: 'a' }));
  await phone.saveReceiptWithFile(createReceiptFixture({ id: 'b' }));
  await phone.syncOnce();
  const [firstId, secondId] = listUploadedIds();
  const { client } = await openSyncConnection(phone);
  await client.putMedia(secondId, await client.getMedia(firstId));

  await tablet.syncOnce();

  expect(['receipts/a.jpg', 'receipts/b.jpg'].map(tablet.readFile)).toEqual(['photo', undefined]);
});

describe('after a receipt is deleted', () => {
  async function countServerPartsAfter(dayCount) {
    await phone.syncOnce();
    phone.adapters.clock.advanceTime(dayCount * DAY_MS);
    await phone.syncOnce();
    const { client } = await openSyncConnection(phone);
    return (await Promise.all(listUploadedIds().map(client.hasMedia))).filter(Boolean).length;
  }

  beforeEach(async () => {
    await phone.saveReceiptWithFile(createReceiptFixture(), TWO_PART_TEXT);
    await phone.syncOnce();
    await phone.deleteRecord('receipt', 'receipt-1');
  });

  it('keeps its file on the server for 29 days', async () => {
    expect(await countServerPartsAfter(29)).toBe(2);
  });

  it('deletes every part of its file after 30 days', async () => {
    expect(await countServerPartsAfter(30)).toBe(0);
  });

  it('keeps a file that a snapshot references', async () => {
    const archive = createMonthArchiveFixture({ receiptPaths: [RECEIPT_PATH] });
    await phone.saveRecord('monthArchive', archive);

    expect(await countServerPartsAfter(30)).toBe(2);
  });

  it('keeps the file when a later edit elsewhere brings the receipt back', async () => {
    tablet.adapters.clock.advanceTime(1000);
    await tablet.saveRecord('receipt', createReceiptFixture({ merchant: 'Café' }));
    await syncInOrder(phone, tablet);

    expect(await countServerPartsAfter(30)).toBe(2);
  });
});

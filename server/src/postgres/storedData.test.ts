import { eraseServerAccount } from '../../../src/services/sync/eraseServerCopy';
import { createDayEntryFixture, createReceiptFixture } from '../../../test/support/fixtures';
import {
  createTemporaryDatabase,
  executeSql,
} from '../../../test/support/sync/createTemporaryDatabase';
import { startPairedDevices, syncInOrder } from '../../../test/support/sync/pairDevices';

const SELECT_DECODED_ROWS = `
  SELECT id, encode(payload, 'escape') FROM records
  UNION ALL SELECT id, encode(content, 'escape') FROM media`;
const RECEIPT = createReceiptFixture({ merchant: 'Librairie du Parc', invoiceAmount: 98_989_898 });

let database, server, phone, tablet;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  ({ server, phone, tablet } = await startPairedDevices(database.url));
  await phone.saveRecord('dayEntry', createDayEntryFixture({ note: 'Client visit' }));
  await phone.saveReceiptWithFile(RECEIPT, 'file content');
  await syncInOrder(phone, tablet);
});

afterEach(async () => {
  await server?.close();
  await database?.dropDatabase();
});

it('carries a receipt and its file between two devices', async () => {
  expect(await tablet.findRecord('receipt', 'receipt-1')).toEqual(RECEIPT);
  expect(tablet.readFile('receipts/receipt-1.jpg')).toBe('file content');
});

it('holds no readable merchant, amount, note, date, record type or file', async () => {
  const rows = await executeSql(database.url, SELECT_DECODED_ROWS);

  expect(rows).toHaveLength(10);
  expect(JSON.stringify(rows)).not.toMatch(
    /Librairie|98989898|Client visit|2027-03|receipt|dayEntry|file content/,
  );
});

it('holds no record or file after the account is erased', async () => {
  await eraseServerAccount(phone);

  expect(await executeSql(database.url, SELECT_DECODED_ROWS)).toEqual([]);
});

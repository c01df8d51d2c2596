import {
  createDayEntryFixture,
  createMonthArchiveFixture,
  createPlaceFixture,
  createReceiptFixture,
  RECORD_FIXTURES,
} from '../../../../test/support/fixtures';
import { listStoredRecords, seedRecords } from '../../../../test/support/seedRecords';
import { startPairedDevices, syncInOrder } from '../../../../test/support/sync/pairDevices';
import { getRecordKey, RECORD_TYPES } from '../../../infrastructure/database/recordTables';

let server, phone, tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
});

afterEach(() => server.close());

function createLargeArchive(month, byteCount) {
  return createMonthArchiveFixture({ month, snapshotJson: `"${'x'.repeat(byteCount)}"` });
}

it.each(RECORD_TYPES)('carries a %s to another device', async (type) => {
  const data = RECORD_FIXTURES[type];
  await phone.saveRecord(type, data);

  await syncInOrder(phone, tablet);

  expect(await tablet.findRecord(type, getRecordKey(type, data))).toEqual(data);
});

it('carries a deletion to another device', async () => {
  await phone.saveRecord('dayEntry', createDayEntryFixture());
  await syncInOrder(phone, tablet);

  await tablet.deleteRecord('dayEntry', '2027-03-18');
  await syncInOrder(tablet, phone);

  expect(await phone.findRecord('dayEntry', '2027-03-18')).toBeUndefined();
});

it('pushes a record only once', async () => {
  await phone.saveRecord('mileageYear', RECORD_FIXTURES.mileageYear);

  await syncInOrder(phone, tablet, phone, tablet);

  expect(server.listRequests('POST')).toHaveLength(1);
});

it('carries more records than fit in one page', async () => {
  const place = Array.from({ length: 501 }, (_, index) =>
    createPlaceFixture({ id: `place-${index}` }),
  );
  await seedRecords(phone, { place });

  await syncInOrder(phone, tablet);

  expect(await listStoredRecords(tablet, 'place')).toHaveLength(501);
});

it('splits records that together exceed the request size', async () => {
  await phone.saveRecord('monthArchive', createLargeArchive('2027-01', 3_200_000));
  await phone.saveRecord('monthArchive', createLargeArchive('2027-02', 3_200_000));

  await phone.syncOnce();

  expect(server.listRequests('POST').map(({ body }) => body.records.length)).toEqual([1, 1]);
});

it('later pushes an edit made during a push', async () => {
  await phone.saveRecord('dayEntry', createDayEntryFixture({ note: 'before' }));
  server.interceptors.beforeHandler = ({ method }) =>
    method === 'POST' && phone.saveRecord('dayEntry', createDayEntryFixture({ note: 'during' }));

  await syncInOrder(phone, phone, tablet);

  expect((await tablet.findRecord('dayEntry', '2027-03-18')).note).toBe('during');
});

it('does not push a receipt during recognition', async () => {
  await phone.saveReceiptWithFile(createReceiptFixture({ status: 'pending' }));

  await syncInOrder(phone, tablet);

  expect(await tablet.findRecord('receipt', 'receipt-1')).toBeUndefined();
});

describe('with a record that exceeds the request size', () => {
  beforeEach(() => phone.saveRecord('monthArchive', createLargeArchive('2027-01', 6_300_000)));

  it('pushes the records after it', async () => {
    await phone.saveRecord('monthArchive', createMonthArchiveFixture({ month: '2027-02' }));

    await syncInOrder(phone, tablet);

    expect(await tablet.findRecord('monthArchive', '2027-02')).toBeDefined();
  });

  it('reports it on every run', async () => {
    await phone.syncOnce();

    expect(await phone.syncOnce()).toEqual({ state: 'paused', reason: 'recordTooLarge' });
  });
});

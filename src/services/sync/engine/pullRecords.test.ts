import {
  createDayEntryFixture,
  createMonthArchiveFixture,
  createPlaceFixture,
  createReceiptFixture,
} from '../../../../test/support/fixtures';
import { startPairedDevices, syncInOrder } from '../../../../test/support/sync/pairDevices';
import { openSyncConnection } from './openSyncConnection';
import { encryptRecord } from './recordEncryption';

const PLACE_RECORD = { type: 'place', key: 'campus', data: createPlaceFixture() };

let server, phone, tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
});

afterEach(() => server.close());

async function storeOnServer(record, changesAfterEncryption = {}) {
  const connection = await openSyncConnection(phone);
  const encrypted = await encryptRecord(connection, { updatedAt: 5, deletedAt: null, ...record });
  await connection.client.pushRecords([{ ...encrypted, ...changesAfterEncryption }]);
}

function saveNote(device, note) {
  return device.saveRecord('dayEntry', createDayEntryFixture({ note }));
}

async function readNote(device) {
  return (await device.findRecord('dayEntry', '2027-03-18'))?.note;
}

it('keeps the later edit when the earlier one is pushed last', async () => {
  await saveNote(tablet, 'earlier');
  phone.adapters.clock.advanceTime(1);
  await saveNote(phone, 'later');

  await syncInOrder(phone, tablet, phone);

  expect([await readNote(phone), await readNote(tablet)]).toEqual(['later', 'later']);
});

it('settles a tie on the version that the server received first', async () => {
  await saveNote(phone, 'phone');
  await saveNote(tablet, 'tablet');

  await syncInOrder(tablet, phone, tablet);

  expect([await readNote(phone), await readNote(tablet)]).toEqual(['tablet', 'tablet']);
});

it('announces no change when this device’s own push comes back', async () => {
  await saveNote(phone, 'note');
  const topics = [];
  phone.database.addChangeListener((changedTopics) => void topics.push(...changedTopics));

  await phone.syncOnce();

  expect(topics).not.toContain('dayEntry');
});

it('applies an edit to an archived month without changing the snapshot', async () => {
  const archive = createMonthArchiveFixture({ snapshotJson: '{"days":[]}' });
  await phone.saveRecord('monthArchive', archive);
  await saveNote(tablet, 'late edit');

  await syncInOrder(tablet, phone);

  expect(await readNote(phone)).toBe('late edit');
  expect(await phone.findRecord('monthArchive', '2027-03')).toEqual(archive);
});

it('pauses without pushing when a record has a newer schema version', async () => {
  await storeOnServer({ ...PLACE_RECORD, schemaVersion: 2 });
  await saveNote(tablet, 'note');
  server.requests.length = 0;

  expect(await tablet.syncOnce()).toEqual({ state: 'paused', reason: 'updateRequired' });
  expect(server.listRequests('POST')).toHaveLength(0);
});

describe.each([
  ['a corrupt payload', PLACE_RECORD, { payload: 'AAAA' }],
  ['an altered time', PLACE_RECORD, { updatedAt: '2030-01-01T00:00:00.000Z' }],
  ['an altered id', PLACE_RECORD, { id: 'other' }],
  ['an unknown type', { ...PLACE_RECORD, type: 'vehicle' }, {}],
  ['a missing field', { ...PLACE_RECORD, data: { id: 'campus' } }, {}],
  ['a key that differs from its data', { ...PLACE_RECORD, key: 'other' }, {}],
  [
    'a file outside the app’s directories',
    {
      type: 'receipt',
      key: 'receipt-1',
      data: createReceiptFixture({ imagePath: 'receipts/../SQLite/mensio.db' }),
    },
    {},
  ],
])('a record with %s', (_title, record, changesAfterEncryption) => {
  beforeEach(() => storeOnServer(record, changesAfterEncryption));

  it('does not block the records after it', async () => {
    await saveNote(phone, 'note');

    await syncInOrder(phone, tablet);

    expect(await readNote(tablet)).toBe('note');
  });

  it('is reported on every run', async () => {
    await tablet.syncOnce();

    expect(await tablet.syncOnce()).toEqual({ state: 'paused', reason: 'recordUnreadable' });
  });
});

it('is up to date again once an edit replaces an unreadable record', async () => {
  await storeOnServer(PLACE_RECORD, { payload: 'AAAA' });
  await tablet.syncOnce();

  await tablet.saveRecord('place', createPlaceFixture());

  expect((await tablet.syncOnce()).state).toBe('upToDate');
});

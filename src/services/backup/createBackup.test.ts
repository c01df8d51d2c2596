import { Buffer } from 'node:buffer';
import {
  createBackupBytes,
  createFilledDevice,
  transferBackup,
} from '../../../test/support/backupFixtures';
import {
  createDayEntryFixture,
  createReceiptFixture,
  RECORD_FIXTURES,
} from '../../../test/support/fixtures';
import { createReportContext, REPORT_MONTH } from '../../../test/support/reportContext';
import { deleteStoredRecord, seedRecords } from '../../../test/support/seedRecords';
import { readStorageState } from '../../../test/support/storageState';
import { startPairedDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import { shiftDate } from '../../domain/calendar/IsoDate';
import { CancellationError } from '../Progress';
import { archiveMonth } from '../archives/archiveMonth';
import { reopenMonth } from '../archives/reopenMonth';
import { loadDataOverview } from '../data/loadDataOverview';
import { saveSyncKey } from '../sync/syncKeyStorage';
import { createBackup } from './createBackup';
import { inspectBackup } from './inspectBackup';
import { shareBackup } from './shareBackup';

let phone;

beforeEach(async () => {
  phone = await createFilledDevice();
});

it('keeps only the latest backup, named after its date', async () => {
  await createBackup(phone);
  phone.adapters.clock.setTime('2027-04-01T08:00');

  await createBackup(phone);

  expect(await phone.adapters.fileStorage.listFileNames('file:///cache/exports/backups')).toEqual([
    'Mensio-backup-2027-04-01.mensio',
  ]);
});

it.each([
  ['dayEntry', '2027-03-18', { note: 'Clinic' }],
  ['receipt', 'receipt-1', { merchant: 'Clinic', suggested: { merchant: 'Clinic' } }],
  ['correctionRule', 'rule', { id: 'rule', merchantPattern: 'Clinic', merchantFixed: 'Clinic' }],
])('omits the text of a deleted %s', async (type, key, fields) => {
  await phone.saveRecord(type, { ...RECORD_FIXTURES[type], ...fields });

  await phone.deleteRecord(type, key);

  expect(Buffer.from(await createBackupBytes(phone)).includes('Clinic')).toBe(false);
});

it('omits a receipt that was deleted after its month was reopened', async () => {
  const context = await createReportContext();
  await archiveMonth(context, REPORT_MONTH);
  await reopenMonth(context, REPORT_MONTH);

  await deleteStoredRecord(context, 'receipt', 'receipt-1');

  expect(Buffer.from(await createBackupBytes(context)).includes('Librairie')).toBe(false);
});

it('includes the records beyond the first page', async () => {
  const dayEntry = Array.from({ length: 400 }, (_, index) =>
    createDayEntryFixture({ date: shiftDate('2025-01-01', index) }),
  );
  await seedRecords(phone, { dayEntry });

  const summary = await inspectBackup(phone, await transferBackup(phone, phone));

  expect(summary.dayCount).toBe(401);
});

it('omits the sync key', async () => {
  const syncKey = Buffer.alloc(32, 0xab);
  await saveSyncKey(phone, new Uint8Array(syncKey));

  const bytes = Buffer.from(await createBackupBytes(phone));

  expect([bytes.includes(syncKey), bytes.includes(syncKey.toString('hex'))]).toEqual([
    false,
    false,
  ]);
});

it('counts a missing file and still succeeds', async () => {
  await phone.saveRecord('receipt', createReceiptFixture({ id: 'without-file' }));

  expect((await createBackup(phone)).missingFileCount).toBe(1);
});

it('first downloads a file that only the sync server holds', async () => {
  const { server, phone: uploader, tablet } = await startPairedDevices();
  await uploader.saveReceiptWithFile();
  await syncInOrder(uploader, tablet);
  tablet.adapters.fileStorage.files.clear();

  const backup = await createBackup(tablet).finally(() => server.close());

  expect(backup.missingFileCount).toBe(0);
});

it('refuses when the files exceed the free space', async () => {
  jest.spyOn(phone.adapters.fileStorage, 'getFreeByteCount').mockResolvedValue(4);

  await expect(createBackup(phone)).rejects.toMatchObject({
    messageKey: 'backup.errors.notEnoughSpace',
    values: { megabytes: 1 },
  });
});

it('leaves no file when it is cancelled', async () => {
  const initialState = await readStorageState(phone.adapters);

  await expect(createBackup(phone, { signal: AbortSignal.abort() })).rejects.toThrow(
    CancellationError,
  );

  expect(await readStorageState(phone.adapters)).toEqual(initialState);
});

it('stores the time of a shared backup', async () => {
  phone.adapters.clock.setTime(1_800_000_000_000);

  await shareBackup(phone, await createBackup(phone));

  expect((await loadDataOverview(phone)).lastBackupAt).toBe(1_800_000_000_000);
});

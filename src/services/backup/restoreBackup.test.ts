import { createFilledDevice, transferBackup } from '../../../test/support/backupFixtures';
import { createDayEntryFixture, RECEIPT_PATH } from '../../../test/support/fixtures';
import {
  createReportContext,
  exportAndUnzip,
  REPORT_MONTH,
} from '../../../test/support/reportContext';
import { readStorageState, readTables } from '../../../test/support/storageState';
import { createSyncDevice } from '../../../test/support/sync/createSyncDevice';
import { startPairedDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import { FIRST_PERIOD_START_MONTH } from '../../domain/rates/RatePeriod';
import { CancellationError } from '../Progress';
import { archiveMonth } from '../archives/archiveMonth';
import { loadPreferences } from '../preferences/preferences';
import { completeOnboarding } from '../startup/completeOnboarding';
import { listPendingTransfers } from '../sync/engine/listPendingTransfers';
import { restoreBackup } from './restoreBackup';

const DATE = '2027-03-18';

let oldPhone, newPhone;

async function restoreOnNewPhone(source = oldPhone) {
  await restoreBackup(newPhone, await transferBackup(source, newPhone));
}

beforeEach(async () => {
  oldPhone = await createFilledDevice();
  newPhone = await createSyncDevice();
});

describe('on a new phone', () => {
  it('fills every table except the list of uploaded files', async () => {
    await restoreOnNewPhone();

    const tables = await readTables(newPhone.adapters);
    const emptyTableNames = Object.keys(tables).filter((name) => tables[name].length === 0);
    expect(emptyTableNames).toEqual(['uploaded_files']);
  });

  it('reproduces every row, including deleted ones', async () => {
    await completeOnboarding(oldPhone, 'EUR', '');
    await oldPhone.deleteRecord('shortcut', 'lyon-trip');

    await restoreOnNewPhone();

    expect(await readTables(newPhone.adapters)).toEqual(await readTables(oldPhone.adapters));
  });

  it('stores the receipt files', async () => {
    await restoreOnNewPhone();

    expect(newPhone.readFile(RECEIPT_PATH)).toBe('photo');
  });

  it('ends onboarding', async () => {
    await restoreOnNewPhone();

    expect((await loadPreferences(newPhone)).isOnboarded).toBe(true);
  });

  it("replaces the default currency with the backup's", async () => {
    await completeOnboarding(oldPhone, 'CHF', '');

    await restoreOnNewPhone();

    expect((await newPhone.findRecord('ratePeriod', FIRST_PERIOD_START_MONTH)).currency).toBe(
      'CHF',
    );
  });

  it('exports an archived month with the same CSV', async () => {
    const source = await createReportContext();
    await archiveMonth(source, REPORT_MONTH);

    await restoreOnNewPhone(source);

    expect((await exportAndUnzip(newPhone)).csv).toBe((await exportAndUnzip(source)).csv);
  });
});

describe('on a phone with data', () => {
  it.each([
    ['keeps a later edit', 1000, 'Edited'],
    ['replaces an earlier edit', -1000, ''],
  ])('%s', async (_description, offsetMs, expectedNote) => {
    newPhone.adapters.clock.advanceTime(offsetMs);
    await newPhone.saveRecord('dayEntry', createDayEntryFixture({ note: 'Edited' }));

    await restoreOnNewPhone();

    expect((await newPhone.findRecord('dayEntry', DATE)).note).toBe(expectedNote);
  });

  it('keeps the stored ZIP of an unchanged archive', async () => {
    const context = await createReportContext();
    await archiveMonth(context, REPORT_MONTH);

    await restoreBackup(context, await transferBackup(context, context));

    const { fileStorage } = context.adapters;
    expect(await fileStorage.listFileNames('file:///documents/archives')).toHaveLength(1);
  });

  it.each([
    [false, undefined, undefined],
    [true, 'Librairie du Parc', 'photo'],
  ])(
    'restores a deleted receipt and its file only on request (%s)',
    async (restoresDeletedRecords, expectedMerchant, expectedText) => {
      const uri = await transferBackup(oldPhone, oldPhone);
      await oldPhone.deleteRecord('receipt', 'receipt-1');
      await oldPhone.adapters.fileStorage.deleteDirectory('file:///documents');

      await restoreBackup(oldPhone, uri, { restoresDeletedRecords });

      expect((await oldPhone.findRecord('receipt', 'receipt-1'))?.merchant).toBe(expectedMerchant);
      expect(oldPhone.readFile(RECEIPT_PATH)).toBe(expectedText);
    },
  );
});

describe('with sync on', () => {
  let server, phone, tablet, uri;

  beforeEach(async () => {
    ({ server, phone, tablet } = await startPairedDevices());
    uri = await transferBackup(oldPhone, phone);
    await restoreBackup(phone, uri);
    await syncInOrder(phone, tablet);
  });

  afterEach(() => server.close());

  it('sends the restored records and files to other devices', async () => {
    expect((await tablet.findRecord('receipt', 'receipt-1')).claimedAmount).toBe(2000);
    expect(tablet.readFile(RECEIPT_PATH)).toBe('photo');
  });

  it('brings a deleted record back on other devices', async () => {
    await tablet.deleteRecord('dayEntry', DATE);
    await syncInOrder(tablet, phone);

    await restoreBackup(phone, uri, { restoresDeletedRecords: true });
    await syncInOrder(phone, tablet);

    expect((await tablet.findRecord('dayEntry', DATE)).status).toBe('draft');
  });

  it('marks the file of a receipt that comes back as dirty', async () => {
    await phone.deleteRecord('receipt', 'receipt-1');

    await restoreBackup(phone, uri, { restoresDeletedRecords: true });

    expect((await listPendingTransfers(phone)).dirtyPaths).toEqual([RECEIPT_PATH]);
  });
});

it('changes nothing when it is cancelled during the merge', async () => {
  const uri = await transferBackup(oldPhone, newPhone);
  const initialState = await readStorageState(newPhone.adapters);
  const controller = new AbortController();

  const result = restoreBackup(newPhone, uri, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 5 && controller.abort(),
  });

  await expect(result).rejects.toThrow(CancellationError);
  expect(await readStorageState(newPhone.adapters)).toEqual(initialState);
});

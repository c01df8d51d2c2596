import { transferBackup } from '../../../test/support/backupFixtures';
import {
  createDayEntryFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import {
  createReportContext,
  REPORT_MONTH,
  REPORT_RATES,
} from '../../../test/support/reportContext';
import { listStoredRecords, seedRecords } from '../../../test/support/seedRecords';
import { createSyncDevice } from '../../../test/support/sync/createSyncDevice';
import { loadMonthlyReport } from '../report/loadMonthlyReport';
import { completeOnboarding } from '../startup/completeOnboarding';
import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

const ALLOWANCE_ONLY = createRatePeriodFixture({ dailyAllowance: 1500 });

let oldPhone, newPhone;

beforeEach(async () => {
  oldPhone = await createReportContext();
  newPhone = await createSyncDevice();
});

function saveAllowanceOnly(phone, offsetMs = 1000) {
  phone.adapters.clock.advanceTime(offsetMs);
  return seedRecords(phone, { ratePeriod: [ALLOWANCE_ONLY] });
}

async function restoreWithDefaultSource(phone, uri) {
  const { rateConflict } = await inspectBackup(phone, uri);
  await restoreBackup(phone, uri, { rateSource: rateConflict.defaultSource });
  return loadMonthlyReport(phone, REPORT_MONTH);
}

it('finds no conflict with an unused default', async () => {
  const summary = await inspectBackup(newPhone, await transferBackup(oldPhone, newPhone));

  expect(summary.rateConflict).toBeNull();
});

describe('by default', () => {
  it.each([
    ['no entries', []],
    ['one day', [createDayEntryFixture()]],
  ])('a new phone with an allowance and %s takes the backup’s rates', async (_title, dayEntry) => {
    await saveAllowanceOnly(newPhone);
    await seedRecords(newPhone, { dayEntry });
    const uri = await transferBackup(oldPhone, newPhone);

    const report = await restoreWithDefaultSource(newPhone, uri);

    expect(report.grandTotal).toBe(24_700);
  });

  it('a phone with a receipt keeps its currency over the backup’s default', async () => {
    const source = await createSyncDevice();
    await completeOnboarding(source, 'RON', '');
    await newPhone.saveRecord('receipt', createReceiptFixture());
    const uri = await transferBackup(source, newPhone);

    const report = await restoreWithDefaultSource(newPhone, uri);

    expect(report).toMatchObject({ currency: 'EUR', grandTotal: 2000 });
  });

  it('a phone keeps the rates that it changed after its own backup', async () => {
    const uri = await transferBackup(oldPhone, oldPhone);
    await saveAllowanceOnly(oldPhone);

    const report = await restoreWithDefaultSource(oldPhone, uri);

    expect(report.rates).toEqual(ALLOWANCE_ONLY);
  });

  it('a phone with the same entries takes rates that the backup changed later', async () => {
    const source = await createReportContext();
    await saveAllowanceOnly(source);
    const uri = await transferBackup(source, oldPhone);

    const report = await restoreWithDefaultSource(oldPhone, uri);

    expect(report.rates).toEqual(ALLOWANCE_ONLY);
  });
});

it('removes the phone’s other periods when the backup’s rates are chosen', async () => {
  await newPhone.saveRecord('ratePeriod', { ...ALLOWANCE_ONLY, startMonth: '2027-03' });

  await restoreBackup(newPhone, await transferBackup(oldPhone, newPhone), { rateSource: 'backup' });

  expect(await listStoredRecords(newPhone, 'ratePeriod')).toEqual([REPORT_RATES]);
});

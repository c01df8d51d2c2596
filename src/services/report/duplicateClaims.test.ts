import { CONFIRMED_FIELDS } from '../../../test/support/receiptFixtures';
import { exportAndUnzip, saveReceiptsWithFiles } from '../../../test/support/reportContext';
import { startPairedDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import { archiveMonth } from '../archives/archiveMonth';
import { listArchives } from '../archives/listArchives';
import { reopenMonth } from '../archives/reopenMonth';
import { exportMonth } from '../export/exportMonth';
import { confirmReceipt } from '../receipts/confirmReceipt';
import { loadMonthReceipts, loadReceipt } from '../receipts/loadReceipts';
import { moveReceipt } from '../receipts/moveReceipt';
import { disableSync } from '../sync/syncSettings';
import { findDuplicateClaim, keepArchivedClaim } from './duplicateClaims';
import { loadMonthlyReport } from './loadMonthlyReport';
import { loadYearSummary } from './loadYearSummary';

const FEBRUARY = '2027-02';
const MARCH = '2027-03';

let server, phone, tablet;

// The phone archives February. The tablet learns of it only in the test's next sync.
beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
  await saveReceiptsWithFiles(phone, [
    { id: 'taxi', month: FEBRUARY, date: '2027-02-10', claimedAmount: 500 },
    { id: 'moved', month: FEBRUARY, date: '2027-03-02', claimedAmount: 2000 },
    { id: 'coffee', month: MARCH, date: '2027-03-01', claimedAmount: 100, categoryId: 'meals' },
    { id: 'lunch', month: MARCH, date: '2027-03-09', claimedAmount: 1100, categoryId: 'meals' },
  ]);
  await syncInOrder(phone, tablet);
  await archiveMonth(phone, FEBRUARY);
});

afterEach(() => server.close());

async function loadReportTotals(device) {
  const reports = [FEBRUARY, MARCH].map((month) => loadMonthlyReport(device, month));
  return (await Promise.all(reports)).map((report) => report.grandTotal);
}

async function listReceiptIds(month) {
  return (await loadMonthReceipts(phone, month)).receipts.map((receipt) => receipt.id);
}

describe.each([
  ['open', false],
  ['also archived offline', true],
])('a receipt moved from archived February to March, which is %s,', (_state, isArchived) => {
  beforeEach(async () => {
    await moveReceipt(tablet, 'moved', MARCH);
    if (isArchived) {
      await archiveMonth(tablet, MARCH);
    }
    await syncInOrder(phone, tablet, phone);
  });

  it('counts only in the report of February, on both devices', async () => {
    expect(await loadReportTotals(phone)).toEqual([2500, 1200]);
    expect(await loadReportTotals(tablet)).toEqual([2500, 1200]);
  });

  it('is not in the expenses by category of March', async () => {
    const { expensesByCategory } = await loadMonthlyReport(phone, MARCH);

    expect(expensesByCategory).toMatchObject([{ name: 'Meals', amount: 1200 }]);
  });

  it('counts once in the year', async () => {
    const { grandTotals } = await loadYearSummary(phone, 2027);

    expect(grandTotals).toEqual([{ currency: 'EUR', amount: 3700 }]);
  });

  it('is listed only in February', async () => {
    expect(await listReceiptIds(FEBRUARY)).toEqual(['taxi', 'moved']);
    expect(await listReceiptIds(MARCH)).toEqual(['coffee', 'lunch']);
  });

  it('opens as a receipt of February', async () => {
    expect((await loadReceipt(phone, 'moved')).month).toBe(FEBRUARY);
  });

  it('is read-only', async () => {
    await expect(confirmReceipt(phone, 'moved', CONFIRMED_FIELDS)).rejects.toThrow(
      'common.errors.monthArchived',
    );
  });

  it('is not in the export of March', async () => {
    const { csvRows } = await exportAndUnzip(phone);

    expect(csvRows).toMatchObject([
      { 'No.': '1', 'Claimed amount': '1.00' },
      { 'No.': '2', 'Claimed amount': '11.00' },
    ]);
  });

  it('is a duplicate claim in March', async () => {
    const claim = await findDuplicateClaim(phone, { month: MARCH, isArchived });

    expect(claim).toEqual({ receiptId: 'moved', month: FEBRUARY });
  });

  it('is no duplicate claim in February', async () => {
    expect(await findDuplicateClaim(phone, { month: FEBRUARY, isArchived: true })).toBeNull();
  });

  it('counts only in March after another device reopens February', async () => {
    await reopenMonth(tablet, FEBRUARY);
    await syncInOrder(tablet, phone);

    expect(await loadReportTotals(phone)).toEqual([500, 3200]);
  });
});

describe('while March is open', () => {
  beforeEach(async () => {
    await moveReceipt(tablet, 'moved', MARCH);
    await syncInOrder(tablet, phone);
  });

  it.each([
    ['the user keeps it there', () => keepArchivedClaim(phone, 'moved')],
    ['March is archived without it', () => archiveMonth(phone, MARCH)],
  ])('the receipt stays in a reopened February once %s', async (_action, resolveClaim) => {
    await resolveClaim();

    await reopenMonth(phone, FEBRUARY);

    expect(await loadReportTotals(phone)).toEqual([2500, 1200]);
  });
});

describe('when March archived the receipt with another amount', () => {
  beforeEach(async () => {
    await moveReceipt(tablet, 'moved', MARCH);
    await confirmReceipt(tablet, 'moved', { ...CONFIRMED_FIELDS, claimedAmount: 3500 });
    await archiveMonth(tablet, MARCH);
    await syncInOrder(phone, tablet);
  });

  it('the list of archives omits that amount', async () => {
    expect(await listArchives(tablet)).toMatchObject([
      { month: MARCH, grandTotal: 1200 },
      { month: FEBRUARY, grandTotal: 2500 },
    ]);
  });

  it('an export with a lost file does not fall back to the stored ZIP', async () => {
    const { fileStorage } = tablet.adapters;
    await disableSync(tablet);
    fileStorage.files.delete(fileStorage.getDocumentUri('receipts/lunch.jpg'));

    await expect(exportMonth(tablet, MARCH)).rejects.toThrow('export.errors.missingFile');
  });
});

it('does not count an archived receipt in the earlier year to which it was moved', async () => {
  await moveReceipt(tablet, 'moved', '2026-12');

  await syncInOrder(tablet, phone);

  expect((await loadYearSummary(phone, 2026)).months[11].grandTotal).toBe(0);
});

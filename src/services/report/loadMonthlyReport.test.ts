import { createTestContext } from '../../../test/support/createTestContext';
import { createDayEntryFixture, createMonthArchiveFixture } from '../../../test/support/fixtures';
import {
  createReportContext,
  REPORT_MONTH,
  saveReceiptsWithFiles,
} from '../../../test/support/reportContext';
import { deleteStoredRecord, seedRecords } from '../../../test/support/seedRecords';
import { updatePreferences } from '../preferences/preferences';
import { loadMonthlyReport } from './loadMonthlyReport';

let context;

beforeEach(async () => {
  context = await createReportContext();
});

function loadReport() {
  return loadMonthlyReport(context, REPORT_MONTH);
}

it('adds the allowance, the mileage and the receipts up to the grand total', async () => {
  expect(await loadReport()).toMatchObject({
    allowance: { dayCount: 2, dailyAmount: 1850, amount: 3700 },
    mileage: { km: 400, amount: 19_000 },
    expenses: { receiptCount: 1, amount: 2000 },
    grandTotal: 24_700,
  });
});

it('reports every day of a month without data as empty', async () => {
  const report = await loadMonthlyReport(await createTestContext(), '2028-02');

  expect(report).toMatchObject({ dayCounts: { empty: 29 }, totalHours: 0, grandTotal: 0 });
});

it('survives a JSON round trip unchanged', async () => {
  const report = await loadReport();

  expect(JSON.parse(JSON.stringify(report))).toStrictEqual(report);
});

it('refuses a snapshot of another schema version', async () => {
  const archive = createMonthArchiveFixture({ snapshotJson: '{"schemaVersion":2}' });
  await seedRecords(context, { monthArchive: [archive] });

  await expect(loadReport()).rejects.toThrow('export.errors.unsupportedSnapshot');
});

describe('days', () => {
  it('totals the hours of each category in the order of the categories', async () => {
    expect((await loadReport()).hoursByCategory).toEqual([
      { categoryId: 'teaching', name: 'Teaching', color: '#EA7600', hours: 15 },
      { categoryId: 'admin', name: 'Admin', color: '#1F9AA5', hours: 0.5 },
    ]);
  });

  it('counts days by status and by leave kind', async () => {
    const { dayCounts } = await loadReport();

    expect(dayCounts).toEqual({ checked: 2, draft: 2, empty: 27, leave: 1, recovery: 1 });
  });

  it('warns about draft days', async () => {
    expect((await loadReport()).warnings.uncheckedDates).toEqual(['2027-03-02', '2027-03-31']);
  });

  it('keeps the name of a deleted place', async () => {
    await deleteStoredRecord(context, 'place', 'campus');

    expect((await loadReport()).days[0].placeName).toBe('Campus');
  });

  it('counts the hours of a category that is not stored', async () => {
    const day = createDayEntryFixture({ hours: [{ categoryId: 'absent', hours: 2 }] });
    await seedRecords(context, { dayEntry: [day] });

    const { hoursByCategory } = await loadReport();

    expect(hoursByCategory.at(-1)).toMatchObject({ name: 'Unknown category', hours: 2 });
  });

  it('starts the counter from the exact distance of earlier months of the same year', async () => {
    await seedRecords(context, {
      dayEntry: [
        createDayEntryFixture({ date: '2026-12-31', km: 500 }),
        createDayEntryFixture({ date: '2027-01-01', km: 0.07 }),
        createDayEntryFixture({ date: '2027-01-02', km: 0.14 }),
        createDayEntryFixture({ date: '2027-04-01', km: 500 }),
      ],
    });

    expect((await loadReport()).mileage.from.counterKm).toBe(4800.21);
  });

  it('leaves a cleared day out of the counter', async () => {
    await deleteStoredRecord(context, 'dayEntry', '2027-03-02');

    expect((await loadMonthlyReport(context, '2027-04')).mileage.from.counterKm).toBe(5075.5);
  });
});

describe('receipts', () => {
  it('numbers receipts by date, then by order', async () => {
    await saveReceiptsWithFiles(context, [
      { id: 'later', order: 1 },
      { id: 'earlier', date: '2027-02-27', order: 2 },
    ]);

    expect((await loadReport()).receipts).toMatchObject([
      { id: 'earlier', number: 1 },
      { id: 'receipt-1', number: 2 },
      { id: 'later', number: 3 },
    ]);
  });

  it('totals expenses by translated category, largest first', async () => {
    await updatePreferences(context, { language: 'fr' });
    await saveReceiptsWithFiles(context, [
      { id: 'lunch', categoryId: 'meals', claimedAmount: 1250 },
      { id: 'dinner', categoryId: 'meals', claimedAmount: 1999 },
    ]);

    expect((await loadReport()).expensesByCategory).toMatchObject([
      { name: 'Repas', amount: 3249 },
      { name: 'Livres', amount: 2000 },
    ]);
  });

  it.each([{ status: 'pending' }, { status: 'needsReview' }, { claimCurrency: 'BGN' }])(
    'does not count a receipt with %j',
    async (overrides) => {
      await saveReceiptsWithFiles(context, [{ id: 'other', ...overrides }]);

      expect(await loadReport()).toMatchObject({
        grandTotal: 24_700,
        warnings: { unconfirmedReceiptIds: ['other'] },
      });
    },
  );

  it('does not relabel an amount that was claimed in another currency', async () => {
    await saveReceiptsWithFiles(context, [{ claimCurrency: 'BGN', invoiceCurrency: null }]);

    expect((await loadReport()).receipts).toMatchObject([
      { status: 'needsReview', invoiceCurrency: 'BGN', claimedAmount: null },
    ]);
  });

  it.each([
    ['receiptIdsWithoutFile', { imagePath: null }],
    ['foreignInvoiceReceiptIds', { invoiceCurrency: 'USD' }],
  ])('counts a receipt listed in %s', async (warning, overrides) => {
    await saveReceiptsWithFiles(context, [{ id: 'other', ...overrides }]);

    expect(await loadReport()).toMatchObject({
      grandTotal: 26_700,
      warnings: { [warning]: ['other'] },
    });
  });
});

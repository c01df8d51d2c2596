import { createDayEntryFixture } from '../../../test/support/fixtures';
import {
  createReportContext,
  REPORT_MONTH,
  REPORT_RATES,
  saveReceiptsWithFiles,
} from '../../../test/support/reportContext';
import { seedRecords } from '../../../test/support/seedRecords';
import { archiveMonth } from '../archives/archiveMonth';
import { loadMonthlyReport } from './loadMonthlyReport';
import { loadYearSummary } from './loadYearSummary';

let context;

beforeEach(async () => {
  context = await createReportContext();
  await seedRecords(context, {
    dayEntry: [
      createDayEntryFixture({ date: '2027-12-31', km: 100, allowance: true }),
      createDayEntryFixture({ date: '2028-01-01', km: 900, allowance: true }),
    ],
  });
  await saveReceiptsWithFiles(
    context,
    [
      { id: 'unconfirmed', status: 'needsReview' },
      { id: 'old-currency', claimCurrency: 'BGN' },
    ].map((receipt) => ({ ...receipt, month: '2027-12' })),
  );
});

it('summarises a month', async () => {
  expect((await loadYearSummary(context, 2027)).months[2]).toEqual({
    month: '2027-03',
    isArchived: false,
    hours: 15.5,
    km: 400,
    leaveDayCount: 1,
    recoveryDayCount: 1,
    currency: 'EUR',
    grandTotal: 24_700,
  });
});

it('totals the year', async () => {
  expect(await loadYearSummary(context, 2027)).toMatchObject({
    hours: 23,
    km: 500,
    counterKm: 5300,
    grandTotals: [{ currency: 'EUR', amount: 30_050 }],
  });
});

it('gives each month the grand total of its report', async () => {
  const { months } = await loadYearSummary(context, 2027);

  const reports = await Promise.all(months.map(({ month }) => loadMonthlyReport(context, month)));

  expect(reports).toMatchObject(months.map(({ grandTotal }) => ({ grandTotal })));
});

it('does not add amounts in different currencies', async () => {
  await seedRecords(context, {
    ratePeriod: [{ ...REPORT_RATES, startMonth: '2027-07', currency: 'CHF' }],
  });

  expect((await loadYearSummary(context, 2027)).grandTotals).toEqual([
    { currency: 'EUR', amount: 24_700 },
    { currency: 'CHF', amount: 5350 },
  ]);
});

it('keeps the total of an archived month after a rate change', async () => {
  await archiveMonth(context, REPORT_MONTH);
  await seedRecords(context, { ratePeriod: [{ ...REPORT_RATES, dailyAllowance: 9900 }] });

  const { months } = await loadYearSummary(context, 2027);

  expect(months[2]).toMatchObject({ isArchived: true, grandTotal: 24_700 });
});

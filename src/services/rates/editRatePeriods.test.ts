import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import {
  createDayEntryFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import { listStoredRecords, seedRecords } from '../../../test/support/seedRecords';
import { loadMonthlyReport } from '../report/loadMonthlyReport';
import { addRatePeriod, deleteRatePeriod, saveRateChanges } from './editRatePeriods';

const ALL_MONTHS = { startMonth: '0000-01', endMonth: null };
const FROM_JUNE = { startMonth: '2027-06', endMonth: null };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function createFlatRate(ratePerKm: number) {
  return { mileageTiers: [{ toKm: null, ratePerKm, fixedAmount: 0 }] };
}

it.each([
  ['from June', '2027-05', 3000, FROM_JUNE],
  ['from June', '2027-06', 3500, FROM_JUNE],
  ['as a correction', '2027-05', 3500, ALL_MONTHS],
])(
  'a rise from 0.30 to 0.35 %s prices 100 km in %s at %i cents',
  async (_description, month, expected, range) => {
    await seedRecords(context, {
      ratePeriod: [createRatePeriodFixture(createFlatRate(0.3))],
      dayEntry: ['2027-05-10', '2027-06-10'].map((date) =>
        createDayEntryFixture({ date, km: 100 }),
      ),
    });

    await saveRateChanges(context, range, createFlatRate(0.35));

    expect((await loadMonthlyReport(context, month)).mileage.amount).toBe(expected);
  },
);

it('changes only the named fields of the periods in the range', async () => {
  await seedRecords(context, {
    ratePeriod: [
      createRatePeriodFixture({ startMonth: '2027-09', dailyAllowance: 3000 }),
      createRatePeriodFixture({ startMonth: '2028-01', pctBooks: 80 }),
    ],
  });

  await saveRateChanges(context, { startMonth: '2027-06', endMonth: '2027-12' }, { pctBooks: 50 });

  expect(await listStoredRecords(context, 'ratePeriod')).toMatchObject([
    { startMonth: '0000-01', pctBooks: 100 },
    { startMonth: '2027-06', pctBooks: 50, dailyAllowance: 0 },
    { startMonth: '2027-09', pctBooks: 50, dailyAllowance: 3000 },
    { startMonth: '2028-01', pctBooks: 80 },
  ]);
});

it('leaves a confirmed receipt unchanged when its percentage changes', async () => {
  await seedRecords(context, { receipt: [createReceiptFixture()] });

  await saveRateChanges(context, ALL_MONTHS, { pctBooks: 10 });

  expect(await listStoredRecords(context, 'receipt')).toEqual([createReceiptFixture()]);
});

it.each([
  ['2027-05', 'confirmed'],
  ['2027-06', 'needsReview'],
])('after a currency change from June, a receipt in %s is %s', async (month, status) => {
  await seedRecords(context, { receipt: [createReceiptFixture({ month })] });

  await saveRateChanges(context, FROM_JUNE, { currency: 'CHF' });

  expect((await loadMonthlyReport(context, month)).receipts).toMatchObject([{ status }]);
});

it('counts a receipt again when a currency change is reverted', async () => {
  await seedRecords(context, { receipt: [createReceiptFixture()] });

  await saveRateChanges(context, ALL_MONTHS, { currency: 'USD' });
  await saveRateChanges(context, ALL_MONTHS, { currency: 'EUR' });

  expect((await loadMonthlyReport(context, '2027-03')).grandTotal).toBe(2000);
});

it('writes no receipt when the currency changes', async () => {
  await seedRecords(context, { receipt: [createReceiptFixture()] });
  const listener = jest.fn();
  context.database.addChangeListener(listener);

  await saveRateChanges(context, ALL_MONTHS, { currency: 'USD' });

  expect(listener.mock.calls).toEqual([[['ratePeriod']]]);
});

it('adds a period as a copy of the rates of its month', async () => {
  await saveRateChanges(context, FROM_JUNE, { dailyAllowance: 1850 });

  await addRatePeriod(context, '2027-09');

  expect(await listStoredRecords(context, 'ratePeriod')).toContainEqual(
    createRatePeriodFixture({ startMonth: '2027-09', dailyAllowance: 1850 }),
  );
});

it('returns a receipt to review when deleting its period changes the currency', async () => {
  await saveRateChanges(context, FROM_JUNE, { currency: 'CHF' });
  await seedRecords(context, {
    receipt: [createReceiptFixture({ month: '2027-06', claimCurrency: 'CHF' })],
  });

  await deleteRatePeriod(context, '2027-06');

  const { receipts } = await loadMonthlyReport(context, '2027-06');
  expect(receipts).toMatchObject([{ status: 'needsReview' }]);
});

it('refuses to delete the first period', async () => {
  await expect(deleteRatePeriod(context, '0000-01')).rejects.toThrow(RangeError);
});

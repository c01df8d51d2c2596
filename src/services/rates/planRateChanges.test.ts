import { createTestContext } from '../../../test/support/createTestContext';
import {
  createDayEntryFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import { seedRecords, type SeedRecords } from '../../../test/support/seedRecords';
import type { MonthRange } from '../../domain/rates/MonthRange';
import type { RateChanges } from '../../domain/rates/RateChanges';
import { planRateChanges } from './planRateChanges';

async function planJuneChanges(
  records: SeedRecords,
  changes: RateChanges = { dailyAllowance: 2500 },
  periodRange?: MonthRange,
) {
  const context = await createTestContext();
  await seedRecords(context, records);
  return planRateChanges(context, '2027-06', changes, periodRange);
}

it.each<[string, boolean, SeedRecords]>([
  ['no entries', false, {}],
  ['a day on 1 June', false, { dayEntry: [createDayEntryFixture({ date: '2027-06-01' })] }],
  ['a day on 31 May', true, { dayEntry: [createDayEntryFixture({ date: '2027-05-31' })] }],
  ['a receipt in June', false, { receipt: [createReceiptFixture({ month: '2027-06' })] }],
  ['a receipt in May', true, { receipt: [createReceiptFixture({ month: '2027-05' })] }],
  [
    'a day under an earlier allowance',
    false,
    {
      dayEntry: [createDayEntryFixture({ date: '2027-03-31' })],
      ratePeriod: [createRatePeriodFixture({ startMonth: '2027-04', dailyAllowance: 2000 })],
    },
  ],
])('with %s, affectsEarlierEntries is %s in June', async (_description, expected, records) => {
  const plan = await planJuneChanges(records);

  expect(plan.affectsEarlierEntries).toBe(expected);
});

describe('with BGN until 2025, an allowance from April and another from September', () => {
  const ratePeriod = [
    createRatePeriodFixture({ currency: 'BGN' }),
    createRatePeriodFixture({ startMonth: '2026-01' }),
    createRatePeriodFixture({ startMonth: '2027-04', dailyAllowance: 2000 }),
    createRatePeriodFixture({ startMonth: '2027-09', dailyAllowance: 3000 }),
  ];

  it('corrects an allowance only in the months that have it', async () => {
    const plan = await planJuneChanges({ ratePeriod });

    expect(plan.correctionRange).toEqual({ startMonth: '2027-04', endMonth: '2027-08' });
  });

  it('offers the later months of that range as start months', async () => {
    const plan = await planJuneChanges({ ratePeriod });

    expect(plan.startMonthRange).toEqual({ startMonth: '2027-05', endMonth: '2027-08' });
  });

  it('corrects a percentage in every adjacent period with the same value and currency', async () => {
    const plan = await planJuneChanges({ ratePeriod }, { pctBooks: 50 });

    expect(plan.correctionRange).toEqual({ startMonth: '2026-01', endMonth: null });
  });

  it('confines a correction to the period that the user opened', async () => {
    const periodRange = { startMonth: '2027-04', endMonth: '2027-08' };

    const plan = await planJuneChanges({ ratePeriod }, { pctBooks: 50 }, periodRange);

    expect(plan.correctionRange).toEqual(periodRange);
  });

  it.each([
    [{ pctBooks: 50 }, true],
    [{ dailyAllowance: 2500 }, false],
    [{ currency: 'CHF' }, false],
  ])('isInitialSetup for %j is %s', async (changes, expected) => {
    const plan = await planJuneChanges({ ratePeriod }, changes);

    expect(plan.isInitialSetup).toBe(expected);
  });
});

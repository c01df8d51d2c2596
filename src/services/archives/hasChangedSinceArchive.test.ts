import {
  createCategoryFixture,
  createDayEntryFixture,
  createPlaceFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import { createReportContext, REPORT_MONTH } from '../../../test/support/reportContext';
import { seedRecords } from '../../../test/support/seedRecords';
import { archiveMonth } from './archiveMonth';
import { hasChangedSinceArchive } from './hasChangedSinceArchive';

it.each([
  [true, 'a new day', 'dayEntry', createDayEntryFixture()],
  [true, 'an edited day', 'dayEntry', createDayEntryFixture({ date: '2027-03-02' })],
  [true, 'a new receipt', 'receipt', createReceiptFixture({ id: 'other' })],
  [true, 'an edited receipt', 'receipt', createReceiptFixture({ claimedAmount: 2001 })],
  [false, 'a day in another month', 'dayEntry', createDayEntryFixture({ date: '2027-02-01' })],
  [false, 'a renamed category', 'category', createCategoryFixture({ id: 'books' })],
  [false, 'a renamed place', 'place', createPlaceFixture({ name: 'School' })],
  [false, 'other rates', 'ratePeriod', createRatePeriodFixture({ currency: 'CHF' })],
])('returns %s after %s', async (expected, _, type, record) => {
  const context = await createReportContext();
  await archiveMonth(context, REPORT_MONTH);

  await seedRecords(context, { [type]: [record] });

  expect(await hasChangedSinceArchive(context, REPORT_MONTH)).toBe(expected);
});

it('returns false for an open month', async () => {
  expect(await hasChangedSinceArchive(await createReportContext(), REPORT_MONTH)).toBe(false);
});

import { createTestContext } from '../../../test/support/createTestContext';
import { createRatePeriodFixture, createReceiptFixture } from '../../../test/support/fixtures';
import { CONFIRMED_FIELDS, createSuggestionFixture } from '../../../test/support/receiptFixtures';
import {
  deleteStoredRecord,
  listStoredRecords,
  seedRecords,
} from '../../../test/support/seedRecords';
import { createEmptyReceipt } from '../../domain/receipt/createEmptyReceipt';
import { confirmExpense, confirmReceipt } from './confirmReceipt';
import { loadReceipt } from './loadReceipts';

const CORRECTED_FIELDS = { ...CONFIRMED_FIELDS, merchant: 'Le Parc', categoryId: 'equipment' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function deleteCategory(id) {
  return deleteStoredRecord(context, 'category', id);
}

describe('confirmReceipt', () => {
  beforeEach(() => {
    const suggested = createSuggestionFixture();
    const receipts = ['first', 'second'].map((id) =>
      createReceiptFixture({ id, status: 'needsReview', claimCurrency: null, suggested }),
    );
    return seedRecords(context, { receipt: receipts });
  });

  it('stores the fields as confirmed', async () => {
    await confirmReceipt(context, 'first', CONFIRMED_FIELDS);

    const receipt = await loadReceipt(context, 'first');
    expect(receipt).toMatchObject({ ...CONFIRMED_FIELDS, status: 'confirmed' });
  });

  it('stores the currency of the month as claimCurrency', async () => {
    await seedRecords(context, { ratePeriod: [createRatePeriodFixture({ currency: 'CHF' })] });

    await confirmReceipt(context, 'first', CONFIRMED_FIELDS);

    const receipt = await loadReceipt(context, 'first');
    expect(receipt).toMatchObject({ invoiceCurrency: 'EUR', claimCurrency: 'CHF' });
  });

  it.each([
    { date: '2027-02-30' },
    { invoiceAmount: 1_000_000_000 },
    { claimedAmount: -1 },
    { claimedAmount: 0.5 },
    { categoryId: 'unknown' },
    { merchant: 'x'.repeat(121) },
  ])('rejects %j', async (overrides) => {
    const resultPromise = confirmReceipt(context, 'first', { ...CONFIRMED_FIELDS, ...overrides });

    await expect(resultPromise).rejects.toThrow('receipts.errors.invalidFields');
  });

  it('learns nothing when the suggestion is accepted', async () => {
    await confirmReceipt(context, 'first', CONFIRMED_FIELDS);

    expect(await listStoredRecords(context, 'correctionRule')).toEqual([]);
  });

  it('applies a correction to a receipt that was recognised earlier', async () => {
    await confirmReceipt(context, 'first', CORRECTED_FIELDS);

    const receipt = await loadReceipt(context, 'second');
    expect(receipt).toMatchObject({ merchant: 'Le Parc', categoryId: 'equipment' });
  });

  it('accepts a category that another device has deleted', async () => {
    await deleteCategory('books');

    await confirmReceipt(context, 'first', CONFIRMED_FIELDS);

    expect(await loadReceipt(context, 'first')).toMatchObject({ status: 'confirmed' });
  });

  it('does not apply a correction whose category is hidden', async () => {
    await confirmReceipt(context, 'first', CORRECTED_FIELDS);

    await deleteCategory('equipment');

    const { suggested } = await loadReceipt(context, 'second');
    expect(suggested).toMatchObject({ categoryId: 'books', learnedFields: [] });
  });

  it('keeps a newer rule when only the amount of a confirmed receipt changes', async () => {
    await confirmReceipt(context, 'first', CONFIRMED_FIELDS);
    await confirmReceipt(context, 'second', CORRECTED_FIELDS);

    await confirmReceipt(context, 'first', { ...CONFIRMED_FIELDS, claimedAmount: 100 });

    const rules = await listStoredRecords(context, 'correctionRule');
    expect(rules).toMatchObject([{ merchantFixed: 'Le Parc', hits: 1 }]);
  });
});

describe('confirmExpense', () => {
  it('stores one receipt without a file, even when called twice', async () => {
    const expense = createEmptyReceipt('expense', '2027-03');

    await confirmExpense(context, expense, CONFIRMED_FIELDS);
    await confirmExpense(context, expense, CONFIRMED_FIELDS);

    const receipts = await listStoredRecords(context, 'receipt');
    expect(receipts).toMatchObject([{ imagePath: null, status: 'confirmed', claimedAmount: 3500 }]);
  });
});

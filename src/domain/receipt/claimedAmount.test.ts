import { CLAIM_RULES } from '../../../test/support/receiptFixtures';
import { calculateClaimedAmount, suggestClaimedAmount } from './claimedAmount';

describe('calculateClaimedAmount', () => {
  it.each([
    [4000, 50, 2000],
    [1999, 50, 1000],
    [1001, 30, 300],
    [1500, 33.3, 500],
    [4000, 0, 0],
    [999_999_999, 100, 999_999_999],
  ])('rounds %d cents at %d percent half up to %d', (invoiceAmount, percentage, expected) => {
    expect(calculateClaimedAmount(invoiceAmount, percentage)).toBe(expected);
  });
});

describe('suggestClaimedAmount', () => {
  it.each([
    ['the percentage of a category that has one', {}, 2000],
    ['the full amount for another category', { categoryId: 'meals' }, 4000],
    ['the full amount without a category', { categoryId: null }, 4000],
    ['nothing without an invoice amount', { invoiceAmount: null }, null],
    ['nothing for an invoice in another currency', { invoiceCurrency: 'USD' }, null],
  ])('suggests %s', (_, overrides, expected) => {
    const invoice = { invoiceAmount: 4000, invoiceCurrency: 'EUR', categoryId: 'books' };

    expect(suggestClaimedAmount({ ...invoice, ...overrides }, CLAIM_RULES)).toBe(expected);
  });
});

import { CLAIM_RULES, createSuggestionFixture } from '../../../test/support/receiptFixtures';
import { applySuggestion } from './applySuggestion';
import { createEmptyReceipt } from './createEmptyReceipt';

const EMPTY_RECEIPT = createEmptyReceipt('receipt-1', '2027-03');

it('claims the percentage of the suggested category', () => {
  const receipt = applySuggestion(EMPTY_RECEIPT, createSuggestionFixture(), CLAIM_RULES);

  expect(receipt.claimedAmount).toBe(2000);
});

it('ignores a suggested category that is archived', () => {
  const suggestion = createSuggestionFixture({ categoryId: 'equipment' });

  expect(applySuggestion(EMPTY_RECEIPT, suggestion, CLAIM_RULES).categoryId).toBeNull();
});

it('keeps an earlier amount with its currency when the new suggestion has none', () => {
  const receipt = { ...EMPTY_RECEIPT, invoiceAmount: 411, invoiceCurrency: 'USD' };

  const result = applySuggestion(receipt, createSuggestionFixture({ amount: null }), CLAIM_RULES);

  expect(result).toMatchObject({ invoiceAmount: 411, invoiceCurrency: 'USD' });
});

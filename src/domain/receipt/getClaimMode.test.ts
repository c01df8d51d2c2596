import { createReceiptFixture } from '../../../test/support/fixtures';
import { CLAIM_RULES } from '../../../test/support/receiptFixtures';
import { getClaimMode } from './getClaimMode';

it.each([
  ['rule', 'was never confirmed', { claimedAmount: 4000, claimCurrency: null }],
  ['rule', 'is in a previous currency', { claimedAmount: 3500, claimCurrency: 'BGN' }],
  ['rule', 'equals the percentage', { claimedAmount: 2000 }],
  ['full', 'equals the invoice', { claimedAmount: 4000 }],
  ['typed', 'equals neither', { claimedAmount: 3500 }],
  ['typed', 'is for a foreign invoice', { claimedAmount: 4000, invoiceCurrency: 'CHF' }],
])('returns %s for a claim that %s', (expected, _, overrides) => {
  expect(getClaimMode(createReceiptFixture(overrides), CLAIM_RULES)).toBe(expected);
});

import type { Receipt } from './Receipt';
import { suggestClaimedAmount, type ClaimRules } from './claimedAmount';

/** `rule` and `full` follow the invoice amount; `typed` does not. */
export type ClaimMode = 'rule' | 'full' | 'typed';

/** Returns the mode that reproduces the stored claim, so that a confirmed amount never changes. */
export function getClaimMode(receipt: Receipt, rules: ClaimRules): ClaimMode {
  const { claimedAmount, claimCurrency, invoiceAmount, invoiceCurrency } = receipt;
  const hasValidClaim = claimCurrency === rules.ratePeriod.currency;
  if (!hasValidClaim || claimedAmount === suggestClaimedAmount(receipt, rules)) {
    return 'rule';
  }
  return claimedAmount === invoiceAmount && claimCurrency === invoiceCurrency ? 'full' : 'typed';
}

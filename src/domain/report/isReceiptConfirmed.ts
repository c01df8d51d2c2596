import type { CurrencyCode } from '../money/Cents';
import type { Receipt } from '../receipt/Receipt';

/**
 * Returns whether `receipt` counts in the total of a month claimed in `monthCurrency`. Sync or a
 * restore can deliver a receipt that was confirmed in another currency: it needs review again.
 */
export function isReceiptConfirmed(
  receipt: Pick<Receipt, 'status' | 'claimCurrency'>,
  monthCurrency: CurrencyCode,
): boolean {
  return receipt.status === 'confirmed' && receipt.claimCurrency === monthCurrency;
}

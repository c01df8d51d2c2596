import type { CurrencyCode } from '../money/Cents';
import type { Receipt } from './Receipt';

/**
 * Returns whether `receipt` counts in the total of a month claimed in `monthCurrency`. A receipt
 * confirmed in another currency needs review, although its stored `status` stays `confirmed`.
 */
export function isReceiptConfirmed(
  receipt: Pick<Receipt, 'status' | 'claimCurrency'>,
  monthCurrency: CurrencyCode,
): boolean {
  return receipt.status === 'confirmed' && receipt.claimCurrency === monthCurrency;
}

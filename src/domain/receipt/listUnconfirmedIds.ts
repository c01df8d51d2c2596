import type { CurrencyCode } from '../money/Cents';
import type { Receipt } from './Receipt';
import { isReceiptConfirmed } from './isReceiptConfirmed';

/** Returns the ids in import order, so that recognition stays ahead of the user's review. */
export function listUnconfirmedIds(receipts: Receipt[], monthCurrency: CurrencyCode): string[] {
  return receipts
    .filter((receipt) => !isReceiptConfirmed(receipt, monthCurrency))
    .sort((first, second) => first.order - second.order)
    .map((receipt) => receipt.id);
}

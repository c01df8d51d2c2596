import type { Receipt } from './Receipt';

const UNDATED_SORT_KEY = '9999-12-31';

/** Orders receipts by date, then by `order`. Receipts without a date come last. */
export function compareReceipts(first: Receipt, second: Receipt): number {
  const firstDate = first.date ?? UNDATED_SORT_KEY;
  const secondDate = second.date ?? UNDATED_SORT_KEY;
  if (firstDate !== secondDate) {
    return firstDate < secondDate ? -1 : 1;
  }
  // Two devices can assign the same order; the id keeps their numbering identical.
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

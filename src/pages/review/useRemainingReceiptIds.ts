import { useState } from 'react';
import type { Receipt } from '../../domain/receipt/Receipt';
import { isReceiptConfirmed } from '../../domain/report/isReceiptConfirmed';
import { useRatePeriod } from '../../hooks/useRatePeriod';
import { getQueryData } from '../../redux/getQueryData';
import { useMonthReceiptsQuery } from '../../redux/queries/receiptQueries';

/**
 * Returns the other unconfirmed receipts of the month in which `receipt` was opened, even after it
 * has moved. They are in import order, which recognition also follows.
 */
export function useRemainingReceiptIds(receipt: Receipt): string[] {
  const [month] = useState(receipt.month);
  const { currency } = useRatePeriod(month);
  const receipts = getQueryData(useMonthReceiptsQuery(month))?.receipts ?? [];
  return receipts
    .filter((other) => other.id !== receipt.id && !isReceiptConfirmed(other, currency))
    .sort((first, second) => first.order - second.order)
    .map(({ id }) => id);
}

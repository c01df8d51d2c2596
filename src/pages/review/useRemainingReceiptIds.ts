import { useState } from 'react';
import type { Receipt } from '../../domain/receipt/Receipt';
import { listUnconfirmedIds } from '../../domain/receipt/listUnconfirmedIds';
import { useRatePeriod } from '../../hooks/useRatePeriod';
import { getQueryData } from '../../redux/getQueryData';
import { useMonthReceiptsQuery } from '../../redux/queries/receiptQueries';

/** Returns the other unconfirmed receipts of the month that `receipt` had before any move. */
export function useRemainingReceiptIds(receipt: Receipt): string[] {
  const [month] = useState(receipt.month);
  const { currency } = useRatePeriod(month);
  const receipts = getQueryData(useMonthReceiptsQuery(month))?.receipts ?? [];
  return listUnconfirmedIds(receipts, currency).filter((id) => id !== receipt.id);
}

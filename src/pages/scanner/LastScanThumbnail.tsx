import type { ReactNode } from 'react';
import { getQueryData } from '../../redux/getQueryData';
import { useReceiptQuery } from '../../redux/queries/receiptQueries';
import { ReceiptThumbnail } from '../receipts/ReceiptThumbnail';

export function LastScanThumbnail({ receiptId }: { receiptId: string }): ReactNode {
  const receipt = getQueryData(useReceiptQuery(receiptId));
  return receipt && <ReceiptThumbnail imagePath={receipt.imagePath} />;
}

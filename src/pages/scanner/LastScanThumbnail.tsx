import type { ReactNode } from 'react';
import { ReceiptThumbnail } from '../../components/receipt/ReceiptThumbnail';
import { getQueryData } from '../../redux/getQueryData';
import { useReceiptQuery } from '../../redux/queries/receiptQueries';

export function LastScanThumbnail({ receiptId }: { receiptId: string }): ReactNode {
  const receipt = getQueryData(useReceiptQuery(receiptId));
  return receipt && <ReceiptThumbnail imagePath={receipt.imagePath} />;
}

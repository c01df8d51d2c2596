import { skipToken } from '@reduxjs/toolkit/query/react';
import { isPdfPath } from '../../domain/receipt/receiptFiles';
import { useReceiptFileSourceQuery } from '../../redux/queries/receiptQueries';

/** `none` is an expense without a receipt; `missing` includes a file that sync has yet to fetch. */
export type ReceiptFile =
  | { kind: 'none' | 'loading' | 'missing' }
  | { kind: 'pdf'; imagePath: string }
  | { kind: 'photo'; source: string };

export function useReceiptFile(imagePath: string | null): ReceiptFile {
  // Unlike data, currentData never holds the previous file of a recycled row.
  const { currentData: source, isError } = useReceiptFileSourceQuery(imagePath ?? skipToken);
  if (imagePath === null) {
    return { kind: 'none' };
  }
  if (source === null || isError) {
    return { kind: 'missing' };
  }
  if (isPdfPath(imagePath)) {
    return { kind: 'pdf', imagePath };
  }
  return source === undefined ? { kind: 'loading' } : { kind: 'photo', source };
}

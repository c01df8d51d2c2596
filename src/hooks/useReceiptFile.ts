import { useEffect, useState } from 'react';
import { isPdfPath } from '../domain/receipt/receiptFiles';
import { watchFileSource } from '../redux/watchFileSource';
import { useAppDispatch } from './useAppStore';

/** `none` is an expense without a receipt; `missing` includes a file that sync has yet to fetch. */
type ReceiptFile =
  | { kind: 'none' | 'loading' | 'missing' }
  | { kind: 'pdf'; imagePath: string }
  | { kind: 'photo'; source: string };

/** Returns `undefined` while loading, so that a recycled row never shows its previous file. */
function useFileSource(imagePath: string | null): string | null | undefined {
  const dispatch = useAppDispatch();
  const [loadedFile, setLoadedFile] = useState<{ imagePath: string; source: string | null }>();
  useEffect(() => {
    if (imagePath !== null) {
      return dispatch(watchFileSource(imagePath, (source) => setLoadedFile({ imagePath, source })));
    }
  }, [dispatch, imagePath]);
  return loadedFile?.imagePath === imagePath ? loadedFile.source : undefined;
}

export function useReceiptFile(imagePath: string | null): ReceiptFile {
  const source = useFileSource(imagePath);
  if (imagePath === null) {
    return { kind: 'none' };
  }
  if (source === null) {
    return { kind: 'missing' };
  }
  if (isPdfPath(imagePath)) {
    return { kind: 'pdf', imagePath };
  }
  return source === undefined ? { kind: 'loading' } : { kind: 'photo', source };
}

import type { MonthArchive } from '../archive/MonthArchive';
import type { Receipt } from '../receipt/Receipt';
import type { VersionedRecord } from './VersionedRecord';

/** Returns every file path that a record names, even when the record is deleted. */
export function listRecordPaths({ type, data }: VersionedRecord): string[] {
  if (type === 'receipt') {
    return [(data as Receipt).imagePath].filter((path) => path !== null);
  }
  if (type === 'monthArchive') {
    const { receiptPaths, zipPath } = data as MonthArchive;
    return [...receiptPaths, zipPath].filter((path) => path !== null);
  }
  return [];
}

import { createEmptyDay } from '../day/DayEntry';
import type { Receipt } from '../receipt/Receipt';
import { createEmptyReceipt } from '../receipt/createEmptyReceipt';
import type { VersionedRecord } from './VersionedRecord';

/**
 * Returns the data to store for a record. A deleted one stays in every backup, so it loses its
 * personal content. A deleted catalog item keeps its name, which reports still print.
 */
export function getRetainedData({
  type,
  key,
  data,
  deletedAt,
}: VersionedRecord): VersionedRecord['data'] {
  if (deletedAt === null) {
    return data;
  }
  switch (type) {
    case 'dayEntry':
      return createEmptyDay(key);
    case 'receipt': {
      const { month, imagePath } = data as Receipt;
      return { ...createEmptyReceipt(key, month), imagePath };
    }
    case 'correctionRule':
      return { id: key, merchantPattern: '', merchantFixed: '', categoryId: '', hits: 0 };
    default:
      return data;
  }
}

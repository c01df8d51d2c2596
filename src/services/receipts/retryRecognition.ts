import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';
import { readEditableReceipt } from './receiptGuards';

/** Returns a receipt that needs review to the recognition queue. */
export function retryRecognition({ database }: ServiceContext, receiptId: string): Promise<void> {
  return database.write(async (transaction) => {
    const receipt = await readEditableReceipt(transaction, receiptId);
    if (receipt.status === 'needsReview') {
      await saveRecord(transaction, 'receipt', { ...receipt, status: 'pending' });
    }
  });
}

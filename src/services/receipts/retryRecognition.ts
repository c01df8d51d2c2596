import { saveRecord, toAutomaticWrite } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';
import { readEditableReceipt } from './receiptGuards';

/** Returns a receipt that needs review to the recognition queue. */
export function retryRecognition({ database }: ServiceContext, receiptId: string): Promise<void> {
  return database.write(async (transaction) => {
    const receipt = await readEditableReceipt(transaction, receiptId);
    if (receipt.status === 'needsReview') {
      // A retry carries no user input, so it must not outrank an edit on another device.
      await saveRecord(toAutomaticWrite(transaction), 'receipt', { ...receipt, status: 'pending' });
    }
  });
}

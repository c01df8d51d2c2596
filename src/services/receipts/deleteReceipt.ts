import { deleteRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';
import { deleteFileIfUnreferenced } from '../files/deleteFileIfUnreferenced';
import { readEditableReceipt } from './receiptGuards';

export async function deleteReceipt(context: ServiceContext, receiptId: string): Promise<void> {
  const { imagePath } = await context.database.write(async (transaction) => {
    const receipt = await readEditableReceipt(transaction, receiptId);
    await deleteRecord(transaction, 'receipt', receiptId);
    return receipt;
  });
  if (imagePath !== null) {
    await deleteFileIfUnreferenced(context, imagePath);
  }
}

import type { Receipt } from '../../domain/receipt/Receipt';
import type { Transaction } from '../../infrastructure/database/Database';
import { readMonthUsage } from '../../infrastructure/database/repositories/receiptRepository';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import { assertMonthAccepts } from './receiptGuards';

/** Saves `receipt` with the last `order` of its month. */
export async function appendReceipt(transaction: Transaction, receipt: Receipt): Promise<void> {
  await assertMonthAccepts(transaction, receipt.month, 1);
  const { nextOrder } = await readMonthUsage(transaction, receipt.month);
  await saveRecord(transaction, 'receipt', { ...receipt, order: nextOrder });
}

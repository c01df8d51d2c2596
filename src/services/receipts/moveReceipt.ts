import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { ServiceContext } from '../ServiceContext';
import { appendReceipt } from './appendReceipt';
import { readEditableReceipt } from './receiptGuards';

/** Changes the claim month. */
export function moveReceipt(
  { database }: ServiceContext,
  receiptId: string,
  month: IsoMonth,
): Promise<void> {
  return database.write(async (transaction) => {
    const receipt = await readEditableReceipt(transaction, receiptId);
    await appendReceipt(transaction, { ...receipt, month });
  });
}

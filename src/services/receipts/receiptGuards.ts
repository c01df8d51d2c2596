import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { MAX_RECEIPTS_PER_MONTH } from '../../domain/limits';
import type { Receipt } from '../../domain/receipt/Receipt';
import type { Session } from '../../infrastructure/database/Database';
import { findClaimedReceipt } from '../../infrastructure/database/repositories/claimRepository';
import { readMonthUsage } from '../../infrastructure/database/repositories/receiptRepository';
import { LocalizedError } from '../LocalizedError';
import { assertMonthsOpen } from '../months/assertMonthsOpen';

/** Throws when the receipt is deleted or its month is archived. */
export async function readEditableReceipt(session: Session, receiptId: string): Promise<Receipt> {
  const receipt = await findClaimedReceipt(session, receiptId);
  if (!receipt) {
    throw new LocalizedError('receipts.errors.deleted');
  }
  await assertMonthsOpen(session, [receipt.month]);
  return receipt;
}

/** Throws when `month` is archived or cannot hold `addedCount` more receipts. */
export async function assertMonthAccepts(
  session: Session,
  month: IsoMonth,
  addedCount: number,
): Promise<void> {
  await assertMonthsOpen(session, [month]);
  const { receiptCount } = await readMonthUsage(session, month);
  if (receiptCount + addedCount > MAX_RECEIPTS_PER_MONTH) {
    throw new LocalizedError('receipts.errors.monthFull', { max: MAX_RECEIPTS_PER_MONTH });
  }
}

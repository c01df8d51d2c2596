import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { isReceiptConfirmed } from '../../domain/report/isReceiptConfirmed';
import type { ServiceContext } from '../ServiceContext';
import { appendReceipt } from './appendReceipt';
import { readClaimRules } from './readClaimRules';
import { readEditableReceipt } from './receiptGuards';

/** Changes the claim month. A claim in another currency than that month's needs review again. */
export function moveReceipt(
  { database }: ServiceContext,
  receiptId: string,
  month: IsoMonth,
): Promise<void> {
  return database.write(async (transaction) => {
    const receipt = await readEditableReceipt(transaction, receiptId);
    const { ratePeriod } = await readClaimRules(transaction, month);
    const isClaimOutdated =
      receipt.status === 'confirmed' && !isReceiptConfirmed(receipt, ratePeriod.currency);
    const status = isClaimOutdated ? 'needsReview' : receipt.status;
    await appendReceipt(transaction, { ...receipt, month, status });
  });
}

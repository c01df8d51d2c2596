import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { Receipt, ReceiptSuggestion } from '../../domain/receipt/Receipt';
import { applySuggestion } from '../../domain/receipt/applySuggestion';
import { findCorrectionRule } from '../../domain/recognition/findCorrectionRule';
import type { Session } from '../../infrastructure/database/Database';
import { findClaimedReceipt } from '../../infrastructure/database/repositories/claimRepository';
import { listMonthReceipts } from '../../infrastructure/database/repositories/monthRepository';
import type { ServiceContext } from '../ServiceContext';
import { listActiveRules } from './correctionRules';
import { readClaimRules } from './readClaimRules';

export interface MonthReceipts {
  month: IsoMonth;
  receipts: Receipt[];
}

/**
 * Applies the rules learned since recognition, so that one correction serves a whole import. The
 * result is not stored: through sync, that write could replace a confirmation on another device.
 */
async function applyCurrentRules(
  session: Session,
  { month, receipts }: MonthReceipts,
): Promise<Receipt[]> {
  if (!receipts.some((receipt) => receipt.status === 'needsReview')) {
    return receipts;
  }
  const claimRules = await readClaimRules(session, month);
  const correctionRules = await listActiveRules(session, claimRules.categories);
  return receipts.map((receipt) => {
    if (receipt.status !== 'needsReview' || !receipt.suggested) {
      return receipt;
    }
    const rule = findCorrectionRule(correctionRules, receipt.suggested.recognizedMerchant);
    if (!rule) {
      return receipt;
    }
    const suggestion: ReceiptSuggestion = {
      ...receipt.suggested,
      merchant: rule.merchantFixed,
      categoryId: rule.categoryId,
      learnedFields: ['merchant', 'categoryId'],
    };
    return applySuggestion(receipt, suggestion, claimRules);
  });
}

export function loadMonthReceipts(
  { database }: ServiceContext,
  month: IsoMonth,
): Promise<MonthReceipts> {
  return database.read(async (session) => {
    const receipts = await listMonthReceipts(session, month);
    return { month, receipts: await applyCurrentRules(session, { month, receipts }) };
  });
}

/** Returns `null` for a deleted receipt. */
export function loadReceipt(
  { database }: ServiceContext,
  receiptId: string,
): Promise<Receipt | null> {
  return database.read(async (session) => {
    const storedReceipt = await findClaimedReceipt(session, receiptId);
    if (!storedReceipt) {
      return null;
    }
    const { month } = storedReceipt;
    const [receipt] = await applyCurrentRules(session, { month, receipts: [storedReceipt] });
    return receipt ?? null;
  });
}

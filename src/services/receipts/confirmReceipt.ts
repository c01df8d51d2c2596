import { areFieldsValid, type ConfirmedFields } from '../../domain/receipt/ConfirmedFields';
import type { Receipt } from '../../domain/receipt/Receipt';
import { learnCorrectionRule } from '../../domain/recognition/learnCorrectionRule';
import type { Session } from '../../infrastructure/database/Database';
import { listRecords } from '../../infrastructure/database/readRecords';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import { LocalizedError } from '../LocalizedError';
import type { ServiceContext } from '../ServiceContext';
import { appendReceipt } from './appendReceipt';
import { readClaimRules } from './readClaimRules';
import { readEditableReceipt } from './receiptGuards';

async function buildConfirmedReceipt(
  session: Session,
  receipt: Receipt,
  fields: ConfirmedFields,
): Promise<Receipt> {
  const { categories, ratePeriod } = await readClaimRules(session, receipt.month);
  const trimmedFields = { ...fields, merchant: fields.merchant.trim() };
  if (!areFieldsValid(trimmedFields, categories)) {
    throw new LocalizedError('receipts.errors.invalidFields');
  }
  return { ...receipt, ...trimmedFields, claimCurrency: ratePeriod.currency, status: 'confirmed' };
}

/** Confirms a stored receipt and learns from a corrected merchant or category. */
export function confirmReceipt(
  { adapters, database }: ServiceContext,
  receiptId: string,
  fields: ConfirmedFields,
): Promise<void> {
  return database.write(async (transaction) => {
    const receipt = await readEditableReceipt(transaction, receiptId);
    const confirmedReceipt = await buildConfirmedReceipt(transaction, receipt, fields);
    await saveRecord(transaction, 'receipt', confirmedReceipt);

    // Correcting the amount of an old receipt must not revert a rule that was learned since.
    const isAlreadyLearned =
      receipt.claimCurrency !== null &&
      receipt.merchant === confirmedReceipt.merchant &&
      receipt.categoryId === confirmedReceipt.categoryId;
    if (isAlreadyLearned) {
      return;
    }
    const rule = learnCorrectionRule({
      suggestion: receipt.suggested,
      merchant: fields.merchant,
      categoryId: fields.categoryId,
      rules: await listRecords(transaction, 'correctionRule'),
      newRuleId: adapters.cryptography.createUuid(),
    });
    if (rule) {
      await saveRecord(transaction, 'correctionRule', rule);
    }
  });
}

/** Stores `expense`, which has no file and no row yet. Repeating the call adds no second row. */
export function confirmExpense(
  { database }: ServiceContext,
  expense: Receipt,
  fields: ConfirmedFields,
): Promise<void> {
  return database.write(async (transaction) =>
    appendReceipt(transaction, await buildConfirmedReceipt(transaction, expense, fields)),
  );
}

import type { CorrectionRule } from '../receipt/CorrectionRule';
import type { ReceiptSuggestion } from '../receipt/Receipt';
import type { RecognitionOptions } from './RecognitionOptions';
import { findCorrectionRule } from './findCorrectionRule';
import { parseFiscalQrCode } from './parseFiscalQrCode';
import { parseReceiptText } from './parseReceiptText';

export interface SuggestionInput extends RecognitionOptions {
  lines: string[];
  qrCodes: string[];
  correctionRules: CorrectionRule[];
}

/** Combines a receipt's text with its fiscal QR code and a correction rule, which override it. */
export function suggestReceiptFields({
  lines,
  qrCodes,
  correctionRules,
  ...options
}: SuggestionInput): ReceiptSuggestion {
  const parsedReceipt = parseReceiptText(lines, options);
  const fiscalQrCode = qrCodes.map(parseFiscalQrCode).find((code) => code !== null);
  const { date, amount, currency } = fiscalQrCode ?? parsedReceipt;
  const rule = findCorrectionRule(correctionRules, parsedReceipt.merchant);
  return {
    merchant: rule?.merchantFixed ?? parsedReceipt.merchant,
    date,
    amount,
    currency,
    categoryId: rule?.categoryId ?? parsedReceipt.categoryId,
    recognizedMerchant: parsedReceipt.merchant,
    learnedFields: rule ? ['merchant', 'categoryId'] : [],
  };
}

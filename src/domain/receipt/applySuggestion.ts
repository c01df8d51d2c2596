import { findById } from '../catalog/Catalog';
import type { Receipt, ReceiptSuggestion } from './Receipt';
import { suggestClaimedAmount, type ClaimRules } from './claimedAmount';

/**
 * Fills the fields of `receipt` from `suggestion`. A field that the suggestion lacks keeps its
 * value, and so does every field of a receipt that the user has confirmed before.
 */
export function applySuggestion(
  receipt: Receipt,
  suggestion: ReceiptSuggestion,
  rules: ClaimRules,
): Receipt {
  const recognizedReceipt: Receipt = { ...receipt, status: 'needsReview', suggested: suggestion };
  // Only a confirmation sets claimCurrency; a currency change then asks for another review.
  if (receipt.claimCurrency !== null) {
    return recognizedReceipt;
  }
  const category = findById(rules.categories, suggestion.categoryId);
  const fields = {
    merchant: suggestion.merchant ?? receipt.merchant,
    date: suggestion.date ?? receipt.date,
    invoiceAmount: suggestion.amount ?? receipt.invoiceAmount,
    invoiceCurrency: suggestion.amount === null ? receipt.invoiceCurrency : suggestion.currency,
    categoryId: category && !category.archived ? category.id : receipt.categoryId,
  };
  return { ...recognizedReceipt, ...fields, claimedAmount: suggestClaimedAmount(fields, rules) };
}

import { findById } from '../catalog/Catalog';
import type { Receipt, ReceiptSuggestion } from './Receipt';
import { suggestClaimedAmount, type ClaimRules } from './claimedAmount';

/** Fills the fields of an unconfirmed `receipt`. A field that `suggestion` lacks keeps its value. */
export function applySuggestion(
  receipt: Receipt,
  suggestion: ReceiptSuggestion,
  rules: ClaimRules,
): Receipt {
  const category = findById(rules.categories, suggestion.categoryId);
  const fields = {
    merchant: suggestion.merchant ?? receipt.merchant,
    date: suggestion.date ?? receipt.date,
    invoiceAmount: suggestion.amount ?? receipt.invoiceAmount,
    invoiceCurrency: suggestion.amount === null ? receipt.invoiceCurrency : suggestion.currency,
    categoryId: category && !category.archived ? category.id : receipt.categoryId,
  };
  const claimedAmount = suggestClaimedAmount(fields, rules);
  return { ...receipt, ...fields, claimedAmount, status: 'needsReview', suggested: suggestion };
}

import type { CorrectionRule } from '../receipt/CorrectionRule';
import type { ReceiptSuggestion } from '../receipt/Receipt';
import { findCorrectionRule } from './findCorrectionRule';
import { foldText } from './text/foldText';

export interface LearningInput {
  suggestion: ReceiptSuggestion | null;
  /** The merchant that the user confirmed. */
  merchant: string;
  /** The category that the user confirmed. */
  categoryId: string;
  rules: CorrectionRule[];
  /** The id of the returned rule when it is a new one. */
  newRuleId: string;
}

function toMerchantPattern(recognizedMerchant: string): string {
  return foldText(recognizedMerchant)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** Returns the rule to upsert after a confirmation, or `null` when there is nothing to learn. */
export function learnCorrectionRule({
  suggestion,
  merchant,
  categoryId,
  rules,
  newRuleId,
}: LearningInput): CorrectionRule | null {
  const merchantPattern = toMerchantPattern(suggestion?.recognizedMerchant ?? '');
  const merchantFixed = merchant.trim();
  if (!suggestion || merchantPattern === '' || merchantFixed === '') {
    return null;
  }
  const rule = findCorrectionRule(rules, merchantPattern);
  // Renaming an approximate match means that it is another merchant, which gets its own rule.
  if (rule && (rule.merchantPattern === merchantPattern || rule.merchantFixed === merchantFixed)) {
    return { ...rule, merchantFixed, categoryId, hits: rule.hits + 1 };
  }
  const isCorrected = merchantFixed !== suggestion.merchant || categoryId !== suggestion.categoryId;
  return isCorrected
    ? { id: newRuleId, merchantPattern, merchantFixed, categoryId, hits: 1 }
    : null;
}

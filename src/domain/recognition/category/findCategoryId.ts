import type { BuiltInCategoryId } from '../../catalog/Category';
import type { ReceiptLine } from '../text/ReceiptLine';
import { foldText } from '../text/foldText';
import { BUSINESS_PATTERNS, PURCHASE_PATTERNS, type CategoryPatterns } from './categoryKeywords';

const HEADER_LINE_COUNT = 4;

function matchCategory(patterns: CategoryPatterns, foldedText: string): BuiltInCategoryId | null {
  return patterns.find(([, pattern]) => pattern.test(foldedText))?.[0] ?? null;
}

/** Returns the category that the merchant's name, the purchases or the header imply. */
export function findCategoryId(
  lines: ReceiptLine[],
  merchant: string | null,
): BuiltInCategoryId | null {
  const foldedLines = lines.map((line) => line.foldedText);
  return (
    matchCategory(BUSINESS_PATTERNS, foldText(merchant ?? '')) ??
    matchCategory(PURCHASE_PATTERNS, foldedLines.join('\n')) ??
    matchCategory(BUSINESS_PATTERNS, foldedLines.slice(0, HEADER_LINE_COUNT).join('\n'))
  );
}

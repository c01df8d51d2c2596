import { classifyLabel, isTotalRole } from '../amount/classifyLabel';
import { readAmounts } from '../amount/readAmounts';
import { readCurrencyNames } from './currencyNames';

function hasAmount(foldedText: string): boolean {
  return (
    /\d/.test(foldedText) &&
    (readCurrencyNames(foldedText).length > 0 || readAmounts(foldedText).length > 0)
  );
}

/** Returns the index of the first line with a total keyword and an amount, or -1. */
export function findFirstTotalIndex(foldedLines: string[]): number {
  return foldedLines.findIndex(
    (foldedText) => hasAmount(foldedText) && isTotalRole(classifyLabel(foldedText)),
  );
}

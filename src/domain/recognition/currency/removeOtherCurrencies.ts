import type { CurrencyCode } from '../../money/Cents';
import { readAmounts } from '../amount/readAmounts';
import type { ReceiptLine } from '../text/ReceiptLine';
import { isCurrencySymbol, listNamedCurrencies, readCurrencyNames } from './currencyNames';
import { findFirstTotalIndex } from './findFirstTotalIndex';

const LETTER = /[A-ZА-Я]/;

/** Returns the currency names on a line or, for a bare number, those in the label above it. */
function readLineNames(line: ReceiptLine, previousLine?: ReceiptLine): string[] {
  const names = readCurrencyNames(line.foldedText);
  if (names.length > 0 || !previousLine || LETTER.test(line.foldedText)) {
    return names;
  }
  const labelNames = readCurrencyNames(previousLine.foldedText);
  const isLabel = labelNames.length > 0 && readAmounts(previousLine.foldedText).length === 0;
  return isLabel ? labelNames : [];
}

/** Removes the lines that convert an amount from `paidCurrency` to another currency. */
export function removeOtherCurrencies(
  lines: ReceiptLine[],
  paidCurrency: CurrencyCode,
): ReceiptLine[] {
  const firstTotalIndex = findFirstTotalIndex(lines.map((line) => line.foldedText));
  return lines.filter((line, index) => {
    const currencies = readLineNames(line, lines[index - 1])
      // A conversion follows the first total, so another symbol up to there was misread.
      .filter((name) => index > firstTotalIndex || !isCurrencySymbol(name))
      .flatMap(listNamedCurrencies);
    return currencies.length === 0 || currencies.includes(paidCurrency);
  });
}

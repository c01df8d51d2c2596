import type { CurrencyCode } from '../../money/Cents';
import { readAmounts } from '../amount/readAmounts';
import type { ReceiptLine } from '../text/ReceiptLine';
import { readCurrencies } from './readCurrencies';

const LETTER = /[A-ZА-Я]/;

/** Returns the currencies on a line or, for a bare number, those in the label above it. */
function readLineCurrencies(line: ReceiptLine, previousLine?: ReceiptLine): CurrencyCode[] {
  const currencies = readCurrencies(line.foldedText);
  if (currencies.length > 0 || !previousLine || LETTER.test(line.foldedText)) {
    return currencies;
  }
  const labelCurrencies = readCurrencies(previousLine.foldedText);
  const isLabel = labelCurrencies.length > 0 && readAmounts(previousLine.foldedText).length === 0;
  return isLabel ? labelCurrencies : [];
}

/** Removes the lines that convert an amount from `paidCurrency` to another currency. */
export function removeOtherCurrencies(
  lines: ReceiptLine[],
  paidCurrency: CurrencyCode,
): ReceiptLine[] {
  return lines.filter((line, index) => {
    const currencies = readLineCurrencies(line, lines[index - 1]);
    return currencies.length === 0 || currencies.includes(paidCurrency);
  });
}

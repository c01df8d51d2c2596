import type { IsoDate } from '../../calendar/IsoDate';
import type { CurrencyCode } from '../../money/Cents';
import { AMOUNT_DUE, TOTAL } from '../amount/amountKeywords';
import { readAmounts } from '../amount/readAmounts';
import type { ReceiptLine } from '../text/ReceiptLine';
import { getBulgarianCurrency } from './getBulgarianCurrency';
import { readCurrencies } from './readCurrencies';

const LEVA_PER_EURO = /1[.,] ?95583/;
const SINGLE_WORD = /^[^A-ZА-Я]*[A-ZА-Я]*[^A-ZА-Я]*$/;

function isTotalLine(foldedText: string): boolean {
  return TOTAL.test(foldedText) || AMOUNT_DUE.test(foldedText);
}

/** Excludes a currency's name in other text, as in `SERVER: RON` or `EURO DISNEY`. */
function isMonetaryLine(foldedText: string): boolean {
  return (
    SINGLE_WORD.test(foldedText) || isTotalLine(foldedText) || readAmounts(foldedText).length > 0
  );
}

/** Returns the only currency on a receipt of `date` or, of several, that of its first total. */
export function findCurrency(lines: ReceiptLine[], date: IsoDate): CurrencyCode | null {
  const currencyLines = lines
    .map((line) => line.foldedText)
    .filter((foldedText) => readCurrencies(foldedText).length > 0);
  const currencies = new Set(currencyLines.filter(isMonetaryLine).flatMap(readCurrencies));
  const hasBulgarianRate = currencyLines.some((foldedText) => LEVA_PER_EURO.test(foldedText));
  if (hasBulgarianRate || (currencies.has('BGN') && currencies.has('EUR'))) {
    return getBulgarianCurrency(date);
  }
  const [currency = null] =
    currencies.size > 1 ? currencyLines.filter(isTotalLine).flatMap(readCurrencies) : currencies;
  return currency;
}

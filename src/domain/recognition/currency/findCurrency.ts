import type { IsoDate } from '../../calendar/IsoDate';
import type { CurrencyCode } from '../../money/Cents';
import { classifyLabel, isTotalRole } from '../amount/classifyLabel';
import type { ReceiptLine } from '../text/ReceiptLine';
import { getBulgarianCurrency } from './getBulgarianCurrency';
import { readCurrencies } from './readCurrencies';

const LEVA_PER_EURO = /1[.,] ?95583/;
const SINGLE_WORD = /^[^A-ZА-Я\d]*[A-ZА-Я]+[^A-ZА-Я\d]*(?:\d[\d.,]*[.,]\d\d)?$/;
const SYMBOL = /[€₴₽]|£ ?[\d,]+\.\d\d|[A-Z]\$/;
const WORD_AFTER_AMOUNT = /(?<=\d[.,]\d\d[ (]{0,2})[A-ZА-Я]+/;

/** Excludes a currency's name in other text, as in `SERVER: RON` or `BBQ RUB 4.99`. */
function readUnambiguousCurrencies(foldedText: string): CurrencyCode[] {
  const isMonetary =
    SYMBOL.test(foldedText) || SINGLE_WORD.test(foldedText) || classifyLabel(foldedText) !== null;
  return readCurrencies(isMonetary ? foldedText : (WORD_AFTER_AMOUNT.exec(foldedText)?.[0] ?? ''));
}

function isTotalLine(foldedText: string): boolean {
  return isTotalRole(classifyLabel(foldedText));
}

/** Returns the only currency on a receipt of `date` or, of several, that of its first total. */
export function findCurrency(lines: ReceiptLine[], date: IsoDate): CurrencyCode | null {
  const currencyLines = lines
    .map((line) => line.foldedText)
    .filter((foldedText) => readCurrencies(foldedText).length > 0);
  const currencies = new Set(currencyLines.flatMap(readUnambiguousCurrencies));
  const hasBulgarianRate = currencyLines.some((foldedText) => LEVA_PER_EURO.test(foldedText));
  if (hasBulgarianRate || (currencies.has('BGN') && currencies.has('EUR'))) {
    return getBulgarianCurrency(date);
  }
  const [currency = null] =
    currencies.size > 1 ? currencyLines.filter(isTotalLine).flatMap(readCurrencies) : currencies;
  return currency;
}

import type { CurrencyCode } from '../../money/Cents';
import { foldText } from '../text/foldText';

/** `$` and `lei` are absent because each names several currencies. */
const CURRENCY_NAMES: Record<CurrencyCode, string> = {
  EUR: '€ eur euro euros евро',
  USD: 'usd us$',
  GBP: '£ gbp',
  CHF: 'chf',
  CAD: 'cad ca$',
  AUD: 'aud',
  MXN: 'mxn',
  BRL: 'brl r$',
  RON: 'ron',
  MDL: 'mdl',
  UAH: '₴ uah грн',
  RUB: '₽ rub руб',
  BGN: 'bgn лв лева',
  PLN: 'pln',
  CZK: 'czk',
  HUF: 'huf',
  SEK: 'sek',
  DKK: 'dkk',
  NOK: 'nok',
  MYR: 'myr rm',
};
const CURRENCIES_BY_NAME = new Map(
  Object.entries(CURRENCY_NAMES).flatMap(([currency, names]) =>
    names.split(' ').map((name) => [foldText(name), currency] as const),
  ),
);
const WORD_OR_SYMBOL = /[A-ZА-Я]+\$?|[€£₴₽]/g;

/** Returns one entry for each mention of a currency in `foldedText`. */
export function readCurrencies(foldedText: string): CurrencyCode[] {
  const tokens = foldedText.match(WORD_OR_SYMBOL) ?? [];
  return tokens.flatMap((token) => CURRENCIES_BY_NAME.get(token) ?? []);
}

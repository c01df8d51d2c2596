import type { CurrencyCode } from '../../money/Cents';
import { foldText } from '../text/foldText';

/** Of the currencies that share a name, such as `$` or `lei`, the most common is listed first. */
const CURRENCY_NAMES: Record<CurrencyCode, string> = {
  EUR: 'eur € euro euros евро',
  USD: 'usd us$ $',
  GBP: 'gbp £',
  CHF: 'chf',
  CAD: 'cad cad$ ca$ $',
  AUD: 'aud au$ $',
  NZD: 'nzd nz$ $',
  SGD: 'sgd $',
  HKD: 'hkd hk$ $',
  MYR: 'myr rm $',
  MXN: 'mxn mx$ $',
  ARS: 'ars $',
  CLP: 'clp $',
  COP: 'cop $',
  DOP: 'dop $',
  UYU: 'uyu $',
  BRL: 'brl r$ $',
  RON: 'ron lei',
  MDL: 'mdl lei',
  UAH: 'uah ₴ грн',
  RUB: 'rub ₽ руб',
  BYN: 'byn руб',
  BGN: 'bgn лв лева',
  PLN: 'pln',
  CZK: 'czk',
  HUF: 'huf',
  SEK: 'sek',
  DKK: 'dkk',
  NOK: 'nok',
};
const NAME_ENTRIES = Object.entries(CURRENCY_NAMES).flatMap(([currency, names]) =>
  names.split(' ').map((name) => ({ currency, name: foldText(name) })),
);
const NAMES = new Set(NAME_ENTRIES.map(({ name }) => name));
const SYMBOL = /^(?:R?\$|[€£₴₽])$/;
const WORD_OR_SYMBOL = /[A-ZА-Я]{1,3}\$|[A-ZА-Я]+|[$€£₴₽]/g;

/** Returns each code, symbol or name of a currency in `foldedText`. */
export function readCurrencyNames(foldedText: string): string[] {
  return (foldedText.match(WORD_OR_SYMBOL) ?? []).filter((token) => NAMES.has(token));
}

/** Returns the currencies that `name` can stand for, from the most common to the least. */
export function listNamedCurrencies(name: string): CurrencyCode[] {
  return NAME_ENTRIES.filter((entry) => entry.name === name).map(({ currency }) => currency);
}

/** One misread character is enough to produce a symbol, unlike a code or a word. */
export function isCurrencySymbol(name: string): boolean {
  return SYMBOL.test(name);
}

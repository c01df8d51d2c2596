import { matchesQuery } from '../domain/input/matchesQuery';
import type { CurrencyCode } from '../domain/money/Cents';
import { CURRENCY_CODES } from '../domain/money/currencyCodes';

interface CurrencyOption {
  code: CurrencyCode;
  name: string;
  symbol: string;
}

/** Hermes has neither Intl.DisplayNames nor formatToParts, so the text is cut from an amount. */
function getCurrencyText(
  locale: string,
  currency: CurrencyCode,
  currencyDisplay: 'name' | 'symbol',
): string {
  const options = { currency, currencyDisplay, minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return new Intl.NumberFormat(locale, { style: 'currency', ...options })
    .format(1)
    .replace('1', '')
    .trim();
}

export function getCurrencySymbol(locale: string, currency: CurrencyCode): string {
  return getCurrencyText(locale, currency, 'symbol');
}

/** Returns every currency, starting with `firstCode`. */
export function listCurrencies(locale: string, firstCode: CurrencyCode): CurrencyOption[] {
  return [...new Set([firstCode, ...CURRENCY_CODES])].map((code) => ({
    code,
    name: getCurrencyText(locale, code, 'name'),
    symbol: getCurrencySymbol(locale, code),
  }));
}

export function searchCurrencies(currencies: CurrencyOption[], query: string): CurrencyOption[] {
  return currencies.filter(({ code, name, symbol }) =>
    matchesQuery(`${code} ${name} ${symbol}`, query),
  );
}

import type { CurrencyCode } from '../../money/Cents';
import type { ReceiptLine } from '../text/ReceiptLine';
import { createKeywordPattern } from '../text/createKeywordPattern';

/** `$` and `lei` are absent because each names several currencies. */
const CURRENCY_NAMES: Record<CurrencyCode, string> = {
  EUR: '€, eur, euro, евро',
  USD: 'usd, us$',
  GBP: '£, gbp',
  CHF: 'chf',
  RON: 'ron',
  UAH: '₴, uah, грн',
  RUB: '₽, руб',
  BGN: 'bgn, лв',
};
const CURRENCY_PATTERNS = Object.entries(CURRENCY_NAMES).map(([currency, names]) => ({
  currency,
  pattern: createKeywordPattern({ common: names }),
}));

/** Returns the currency when `lines` name exactly one. */
export function findCurrency(lines: ReceiptLine[]): CurrencyCode | null {
  const text = lines.map((line) => line.foldedText).join('\n');
  const [match, ...otherMatches] = CURRENCY_PATTERNS.filter(({ pattern }) => pattern.test(text));
  return match && otherMatches.length === 0 ? match.currency : null;
}

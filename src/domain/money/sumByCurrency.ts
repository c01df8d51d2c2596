import type { Cents, CurrencyCode } from './Cents';

export interface CurrencyTotal {
  currency: CurrencyCode;
  amount: Cents;
}

/** Returns the sum of `grandTotal` for each currency, in order of first use. */
export function sumByCurrency(
  months: readonly { currency: CurrencyCode; grandTotal: Cents }[],
): CurrencyTotal[] {
  const amounts = new Map<CurrencyCode, Cents>();
  for (const { currency, grandTotal } of months) {
    amounts.set(currency, (amounts.get(currency) ?? 0) + grandTotal);
  }
  return [...amounts].map(([currency, amount]) => ({ currency, amount }));
}

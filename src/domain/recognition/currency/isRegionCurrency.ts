import type { CurrencyCode } from '../../money/Cents';

/** Any other currency's ISO 4217 code starts with the code of its country. */
const EURO_REGIONS = 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC MT NL PT SI SK'.split(
  ' ',
);

export function isRegionCurrency(currency: CurrencyCode, region: string | null): boolean {
  if (region === null) {
    return false;
  }
  return currency === 'EUR' ? EURO_REGIONS.includes(region) : currency.startsWith(region);
}

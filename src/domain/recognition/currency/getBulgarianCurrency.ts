import type { IsoDate } from '../../calendar/IsoDate';
import type { CurrencyCode } from '../../money/Cents';

const EURO_ADOPTION_DATE = '2026-01-01';

export function getBulgarianCurrency(date: IsoDate): CurrencyCode {
  return date < EURO_ADOPTION_DATE ? 'BGN' : 'EUR';
}

import { useMemo } from 'react';
import type { IsoMonth } from '../domain/calendar/IsoMonth';
import type { NamedCategory } from '../domain/catalog/Category';
import type { CurrencyCode } from '../domain/money/Cents';
import type { ClaimRules } from '../domain/receipt/claimedAmount';
import { useCatalog } from './useCatalog';
import { useIsMonthArchived } from './useIsMonthArchived';
import { useRatePeriod } from './useRatePeriod';

export interface NamedClaimRules extends ClaimRules {
  categories: NamedCategory[];
}

/** An archived month keeps `claimCurrency`, that of its receipts, even after the rates changed. */
export function useClaimRules(
  month: IsoMonth,
  claimCurrency: CurrencyCode | null = null,
): NamedClaimRules {
  const { categories } = useCatalog();
  const ratePeriod = useRatePeriod(month);
  const isArchived = useIsMonthArchived(month);
  const currency = isArchived && claimCurrency ? claimCurrency : ratePeriod.currency;
  return useMemo(
    () => ({ categories, ratePeriod: { ...ratePeriod, currency } }),
    [categories, ratePeriod, currency],
  );
}

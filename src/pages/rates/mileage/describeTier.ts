import type { MileageTier } from '../../../domain/mileage/MileageTier';
import type { CurrencyCode } from '../../../domain/money/Cents';
import type { Localization } from '../../../i18n/createLocalization';

export function describeTierRange(
  fromKm: number,
  toKm: number | null,
  { t, formatDistance, formatNumber }: Localization,
): string {
  if (toKm === null) {
    return fromKm === 0
      ? t('rates.tiers.anyDistance')
      : t('rates.tiers.above', { from: formatDistance(fromKm) });
  }
  const to = formatDistance(toKm);
  return fromKm === 0
    ? t('rates.tiers.upTo', { to })
    : t('rates.tiers.between', { from: formatNumber(fromKm), to });
}

export function describeTierRate(
  { ratePerKm, fixedAmount }: MileageTier,
  currency: CurrencyCode,
  { t, formatAmount, formatRate }: Localization,
): string {
  const rate = t('rates.tiers.perKm', { rate: formatRate(ratePerKm, currency) });
  return fixedAmount > 0 ? `${rate} + ${formatAmount(fixedAmount, currency)}` : rate;
}

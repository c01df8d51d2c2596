import type { MonthRange } from '../../domain/rates/MonthRange';
import { FIRST_PERIOD_START_MONTH } from '../../domain/rates/RatePeriod';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import type { Localization } from '../../i18n/createLocalization';

export function describeMonthRange(
  { startMonth, endMonth }: MonthRange,
  { t, formatMonth }: Localization,
): string {
  const end = endMonth && formatMonth(endMonth, 'withYear');
  if (startMonth === FIRST_PERIOD_START_MONTH) {
    return end ? t('rates.range.until', { end }) : t('rates.range.all');
  }
  const start = formatMonth(startMonth, 'withYear');
  if (!end) {
    return capitalizeFirstLetter(t('rates.range.from', { start }));
  }
  return capitalizeFirstLetter(start === end ? start : t('rates.range.between', { start, end }));
}

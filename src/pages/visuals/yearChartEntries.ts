import { CATEGORY_COLORS } from '../../domain/catalog/Category';
import type { CurrencyCode } from '../../domain/money/Cents';
import type { MonthSummary } from '../../domain/report/YearSummary';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import type { Localization } from '../../i18n/createLocalization';
import type { BarEntry, ChartEntry } from './charts/ChartEntry';

const [CLAIMED_COLOR, HOURS_COLOR, DISTANCE_COLOR] = CATEGORY_COLORS;
const CENTS_PER_UNIT = 100;

/** Twelve bars leave room for an initial and a whole number. */
function createMonthEntry(
  { month }: MonthSummary,
  { formatMonth, formatPlainNumber }: Localization,
  bar: Pick<ChartEntry, 'color' | 'value' | 'valueText'>,
): BarEntry {
  const name = capitalizeFirstLetter(formatMonth(month, 'long'));
  const topLabel = bar.value > 0 ? formatPlainNumber(Math.round(bar.value)) : '';
  return { ...bar, key: month, name, axisLabel: name.charAt(0), topLabel };
}

/** Lists only the months that are claimed in `currency`. */
export function listClaimedEntries(
  months: MonthSummary[],
  currency: CurrencyCode,
  localization: Localization,
): BarEntry[] {
  return months
    .filter((month) => month.currency === currency)
    .map((month) =>
      createMonthEntry(month, localization, {
        color: CLAIMED_COLOR,
        value: month.grandTotal / CENTS_PER_UNIT,
        valueText: localization.formatAmount(month.grandTotal, currency),
      }),
    );
}

export function listTotalHoursEntries(
  months: MonthSummary[],
  localization: Localization,
): BarEntry[] {
  return months.map((month) =>
    createMonthEntry(month, localization, {
      color: HOURS_COLOR,
      value: month.hours,
      valueText: localization.formatHours(month.hours),
    }),
  );
}

export function listDistanceEntries(
  months: MonthSummary[],
  localization: Localization,
): BarEntry[] {
  return months.map((month) =>
    createMonthEntry(month, localization, {
      color: DISTANCE_COLOR,
      value: month.km,
      valueText: localization.formatDistance(month.km),
    }),
  );
}

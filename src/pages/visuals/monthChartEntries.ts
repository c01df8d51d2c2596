import { getDayOfMonth } from '../../domain/calendar/IsoDate';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { sumDistanceByWeek } from '../../domain/report/sumDistanceByWeek';
import type { Localization } from '../../i18n/createLocalization';
import type { Palette } from '../../theme/palettes';
import type { BarEntry, ChartEntry } from './charts/ChartEntry';

/** The text colours of these statuses are too dark to fill a slice. */
const CHECKED_COLOR = '#1FA971';
const DRAFT_COLOR = '#E9B020';
const EMPTY_ALPHA_HEX = '99';

export function listHoursEntries(
  report: MonthlyReport,
  { formatNumber }: Localization,
): ChartEntry[] {
  return report.hoursByCategory.map(({ categoryId, name, color, hours }) => ({
    key: categoryId,
    name,
    color,
    value: hours,
    valueText: formatNumber(hours),
  }));
}

export function listStatusEntries(
  { dayCounts }: MonthlyReport,
  { t, formatNumber }: Localization,
  colors: Palette,
): ChartEntry[] {
  const slices = [
    { status: 'checked', color: CHECKED_COLOR },
    { status: 'draft', color: DRAFT_COLOR },
    { status: 'empty', color: colors.outline + EMPTY_ALPHA_HEX },
  ] as const;
  return slices.map(({ status, color }) => ({
    key: status,
    name: t(`common.dayStatus.${status}`),
    color,
    value: dayCounts[status],
    valueText: formatNumber(dayCounts[status]),
  }));
}

export function listExpenseEntries(
  { expensesByCategory, currency }: MonthlyReport,
  { formatAmount, formatPlainAmount }: Localization,
): BarEntry[] {
  return expensesByCategory.map(({ categoryId, name, color, amount }) => ({
    key: categoryId,
    name,
    color,
    value: amount,
    valueText: formatAmount(amount, currency),
    axisLabel: name,
    topLabel: formatPlainAmount(amount),
  }));
}

export function listWeekEntries(
  report: MonthlyReport,
  { t, firstWeekday, formatDate, formatDistance, formatNumber }: Localization,
  colors: Palette,
): BarEntry[] {
  return sumDistanceByWeek(report.days, firstWeekday).map(({ firstDate, lastDate, km }) => {
    const isSingleDay = firstDate === lastDate;
    const range = { from: formatDate(firstDate, 'short'), to: formatDate(lastDate, 'short') };
    const firstDay = getDayOfMonth(firstDate);
    return {
      key: firstDate,
      name: isSingleDay ? range.from : t('visuals.distance.week', range),
      color: colors.brand,
      value: km,
      valueText: formatDistance(km),
      axisLabel: isSingleDay ? String(firstDay) : `${firstDay}–${getDayOfMonth(lastDate)}`,
      topLabel: formatNumber(km),
    };
  });
}

import type { MileageTotal } from '../../domain/mileage/calculateMileageTotal';
import type { CurrencyCode } from '../../domain/money/Cents';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import type { Localization } from '../../i18n/createLocalization';

const MINUS_SIGN = '−';

export interface MileageLine {
  /** Each kind occurs at most once. `amount` is the result of the lines before it. */
  kind:
    | 'beforeStartMonth'
    | 'noTiers'
    | 'counter'
    | 'totalTo'
    | 'totalFrom'
    | 'adjustment'
    | 'amount'
    | 'overpaid';
  label: string;
  /** A formula or a reason, shown as secondary text. */
  detail: string | null;
  value: string;
}

type MileageReport = Pick<MonthlyReport, 'mileage' | 'currency'>;

function formatFormula(
  { counterKm, tier }: MileageTotal,
  currency: CurrencyCode,
  { formatAmount, formatDistance, formatRate }: Localization,
): string | null {
  if (!tier) {
    return null;
  }
  const product = `${formatDistance(counterKm)} × ${formatRate(tier.ratePerKm, currency)}`;
  return tier.fixedAmount > 0
    ? `${product} + ${formatAmount(tier.fixedAmount, currency)}`
    : product;
}

function describeDistance(
  { mileage, currency }: MileageReport,
  localization: Localization,
): MileageLine[] {
  const { t, formatAmount, formatDistance, formatMonth } = localization;
  const { km, from, to, unpaidReason } = mileage;
  if (unpaidReason) {
    const month = formatMonth(mileage.startMonth, 'withYear');
    return [
      {
        kind: unpaidReason,
        label: t('export.mileage.unpaidDistance'),
        detail: t(`export.mileage.${unpaidReason}`, { month }),
        value: formatDistance(km),
      },
    ];
  }
  const counters = { from: formatDistance(from.counterKm), to: formatDistance(to.counterKm) };
  const lines: MileageLine[] = [
    {
      kind: 'counter',
      label: t('export.mileage.distance'),
      detail: t('export.mileage.counter', counters),
      value: formatDistance(km),
    },
    {
      kind: 'totalTo',
      label: t('export.mileage.totalTo', counters),
      detail: formatFormula(to, currency, localization),
      value: formatAmount(to.amount, currency),
    },
  ];
  if (from.amount > 0) {
    lines.push({
      kind: 'totalFrom',
      label: t('export.mileage.totalFrom', counters),
      detail: formatFormula(from, currency, localization),
      value: MINUS_SIGN + formatAmount(from.amount, currency),
    });
  }
  return lines;
}

/**
 * Returns the lines that explain the mileage amount in Preview and in the PDF. A month with no
 * distance, adjustment or overpaid amount has none.
 */
export function describeMileage(report: MileageReport, localization: Localization): MileageLine[] {
  const { t, formatAmount } = localization;
  const { km, adjustment, amount, overpaidAmount } = report.mileage;
  if (km === 0 && adjustment === 0 && overpaidAmount === 0) {
    return [];
  }
  const lines = km > 0 ? describeDistance(report, localization) : [];
  if (adjustment !== 0) {
    const sign = adjustment > 0 ? '+' : MINUS_SIGN;
    lines.push({
      kind: 'adjustment',
      label: t('export.mileage.adjustment'),
      detail: t(adjustment > 0 ? 'export.mileage.stillDue' : 'export.mileage.alreadyPaid'),
      value: sign + formatAmount(Math.abs(adjustment), report.currency),
    });
  }
  lines.push({
    kind: 'amount',
    label: t('export.mileage.amount'),
    detail: null,
    value: formatAmount(amount, report.currency),
  });
  if (overpaidAmount > 0) {
    lines.push({
      kind: 'overpaid',
      label: t('export.mileage.overpaid'),
      detail: t('export.mileage.overpaidDetail'),
      value: formatAmount(overpaidAmount, report.currency),
    });
  }
  return lines;
}

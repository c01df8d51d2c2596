import type { IsoMonth } from '../calendar/IsoMonth';
import type { NamedCatalog } from '../catalog/Catalog';
import { sumHours, type DayEntry } from '../day/DayEntry';
import { calculateMonthMileage, type YearMileageInput } from '../mileage/calculateYearMileage';
import { getRatePeriod } from '../rates/RatePeriod';
import type { Receipt } from '../receipt/Receipt';
import { sumNumbers } from '../sumNumbers';
import {
  REPORT_SCHEMA_VERSION,
  type DayCounts,
  type ExpenseTotal,
  type HoursTotal,
  type MonthlyReport,
  type ReportDay,
  type ReportReceipt,
} from './MonthlyReport';
import type { ReportDetails } from './ReportDetails';
import { listWarnings } from './listWarnings';
import { buildDayLines, buildReceiptLines } from './reportLines';
import { sumByCategory } from './sumByCategory';

/** The distance of `month` comes from `days`; `distances` supplies that of the other months. */
interface MonthlyReportInput extends YearMileageInput {
  month: IsoMonth;
  days: readonly DayEntry[];
  receipts: readonly Receipt[];
  catalog: NamedCatalog;
  details: ReportDetails;
  unknownCategoryName: string;
}

function countDays(days: ReportDay[]): DayCounts {
  const dayCounts = { checked: 0, draft: 0, empty: 0, leave: 0, recovery: 0 };
  for (const { status, leaveKind } of days) {
    dayCounts[status] += 1;
    if (leaveKind !== 'none') {
      dayCounts[leaveKind] += 1;
    }
  }
  return dayCounts;
}

function sumHoursByCategory(days: ReportDay[], input: MonthlyReportInput): HoursTotal[] {
  const entries = days
    .flatMap((day) => day.hours)
    .map(({ categoryId, hours }) => ({ categoryId, value: hours }));
  return sumByCategory(entries, input.catalog.categories, input.unknownCategoryName).map(
    ({ value, ...category }) => ({ ...category, hours: value }),
  );
}

function sumExpensesByCategory(
  receipts: ReportReceipt[],
  input: MonthlyReportInput,
): ExpenseTotal[] {
  const entries = receipts.map((receipt) => ({
    categoryId: receipt.categoryId ?? '',
    value: receipt.claimedAmount ?? 0,
  }));
  return sumByCategory(entries, input.catalog.categories, input.unknownCategoryName)
    .map(({ value, ...category }) => ({ ...category, amount: value }))
    .sort((first, second) => second.amount - first.amount);
}

/** The one source of the figures in Preview, Visuals, the PDF, the CSV and the archive snapshot. */
export function buildMonthlyReport(input: MonthlyReportInput): MonthlyReport {
  const { month, catalog, details } = input;
  const rates = getRatePeriod(input.ratePeriods, month);
  const { currency, dailyAllowance } = rates;

  const days = buildDayLines(month, input.days, catalog);
  const hoursByCategory = sumHoursByCategory(days, input);
  const dayCount = days.filter((day) => day.allowance).length;
  const allowance = { dayCount, dailyAmount: dailyAllowance, amount: dayCount * dailyAllowance };

  const distances = [
    { month, km: sumNumbers(days.map((day) => day.km)) },
    ...input.distances.filter((distance) => distance.month !== month),
  ];
  const mileage = calculateMonthMileage({ ...input, distances }, month);

  const receipts = buildReceiptLines(input.receipts, currency, catalog);
  const confirmedReceipts = receipts.filter((receipt) => receipt.status === 'confirmed');
  const expensesByCategory = sumExpensesByCategory(confirmedReceipts, input);
  const expenses = {
    receiptCount: confirmedReceipts.length,
    amount: sumNumbers(expensesByCategory.map((category) => category.amount)),
  };

  return {
    schemaVersion: REPORT_SCHEMA_VERSION,
    month,
    currency,
    details,
    rates,
    days,
    dayCounts: countDays(days),
    hoursByCategory,
    totalHours: sumHours(hoursByCategory),
    allowance,
    mileage,
    receipts,
    expensesByCategory,
    expenses,
    grandTotal: allowance.amount + mileage.amount + expenses.amount,
    warnings: listWarnings({ days, receipts, currency }),
  };
}

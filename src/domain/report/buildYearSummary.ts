import type { ArchiveSummary } from '../archive/MonthArchive';
import { toIsoMonth, type IsoMonth } from '../calendar/IsoMonth';
import { calculateYearMileage, type YearMileageInput } from '../mileage/calculateYearMileage';
import type { Cents } from '../money/Cents';
import { sumByCurrency } from '../money/sumByCurrency';
import { getRatePeriod } from '../rates/RatePeriod';
import type { Receipt } from '../receipt/Receipt';
import { isReceiptConfirmed } from '../receipt/isReceiptConfirmed';
import { sumNumbers } from '../sumNumbers';
import type { ActivityTotals, MonthSummary, YearSummary } from './YearSummary';

const DECEMBER = 12;

export interface MonthDayTotals extends ActivityTotals {
  month: IsoMonth;
  allowanceDayCount: number;
}

/** The sum of the receipts that share a month, a status and a claim currency. */
export interface ReceiptGroupTotal extends Pick<Receipt, 'month' | 'status' | 'claimCurrency'> {
  claimedAmount: Cents;
}

interface YearSummaryInput extends YearMileageInput {
  archives: readonly ArchiveSummary[];
  dayTotals: readonly MonthDayTotals[];
  receiptTotals: readonly ReceiptGroupTotal[];
}

function sumActivity(totals: readonly ActivityTotals[]): ActivityTotals {
  return {
    hours: sumNumbers(totals.map((total) => total.hours)),
    km: sumNumbers(totals.map((total) => total.km)),
    leaveDayCount: sumNumbers(totals.map((total) => total.leaveDayCount)),
    recoveryDayCount: sumNumbers(totals.map((total) => total.recoveryDayCount)),
  };
}

function summarizeMonth(
  input: YearSummaryInput,
  month: IsoMonth,
  mileageAmount: Cents,
): MonthSummary {
  const dayTotals = input.dayTotals.find((totals) => totals.month === month);
  const activity = sumActivity(dayTotals ? [dayTotals] : []);
  const archive = input.archives.find((candidate) => candidate.month === month);
  if (archive) {
    const { currency, grandTotal } = archive;
    return { ...activity, month, isArchived: true, currency, grandTotal };
  }
  const { currency, dailyAllowance } = getRatePeriod(input.ratePeriods, month);
  const claimedAmounts = input.receiptTotals
    .filter((group) => group.month === month && isReceiptConfirmed(group, currency))
    .map((group) => group.claimedAmount);
  const allowanceAmount = (dayTotals?.allowanceDayCount ?? 0) * dailyAllowance;
  const grandTotal = allowanceAmount + mileageAmount + sumNumbers(claimedAmounts);
  return { ...activity, month, isArchived: false, currency, grandTotal };
}

export function buildYearSummary(input: YearSummaryInput): YearSummary {
  const { mileageYear } = input;
  const { year } = mileageYear;
  const yearMileage = calculateYearMileage(input);
  const months = [...yearMileage].map(([month, { amount }]) =>
    summarizeMonth(input, month, amount),
  );
  return {
    ...sumActivity(months),
    year,
    months,
    grandTotals: sumByCurrency(months),
    mileageYear,
    counterKm: yearMileage.get(toIsoMonth(year, DECEMBER))?.to.counterKm ?? 0,
  };
}

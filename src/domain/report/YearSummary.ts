import type { IsoMonth } from '../calendar/IsoMonth';
import type { MileageYear } from '../mileage/MileageYear';
import type { Cents, CurrencyCode } from '../money/Cents';
import type { CurrencyTotal } from '../money/sumByCurrency';

export interface ActivityTotals {
  hours: number;
  km: number;
  leaveDayCount: number;
  recoveryDayCount: number;
}

export interface MonthSummary extends ActivityTotals {
  month: IsoMonth;
  isArchived: boolean;
  currency: CurrencyCode;
  /** The grand total of the month's report. */
  grandTotal: Cents;
}

export interface YearSummary extends ActivityTotals {
  year: number;
  /** January to December. */
  months: MonthSummary[];
  /** The sum of the months' grand totals for each currency, in order of first use. */
  grandTotals: CurrencyTotal[];
  mileageYear: MileageYear;
  /** The yearly counter: `startingKm` plus the distance logged from `startMonth` on. */
  counterKm: number;
}

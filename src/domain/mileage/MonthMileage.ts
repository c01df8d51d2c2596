import type { IsoMonth } from '../calendar/IsoMonth';
import type { Cents } from '../money/Cents';
import type { MileageTotal } from './calculateMileageTotal';

/** Why a month's distance is listed and not paid. */
export type UnpaidReason = 'beforeStartMonth' | 'noTiers';

/** A month's mileage amount, with every figure that explains it. */
export interface MonthMileage {
  /** The distance logged in the month. */
  km: number;
  /** The month from which the yearly counter counts logged distance. */
  startMonth: IsoMonth;
  /** `null` when `km` is paid or is 0. */
  unpaidReason: UnpaidReason | null;
  /** The yearly counter and its total before the month's distance. */
  from: MileageTotal;
  /** The yearly counter and its total after the month's distance. */
  to: MileageTotal;
  /** `to.amount − from.amount`. */
  baseAmount: Cents;
  /** `amount − baseAmount`: what the opening credit and other months change. */
  adjustment: Cents;
  /** What the month claims. Never negative. */
  amount: Cents;
  /** What was paid beyond the scale, and remains for later months to absorb. */
  overpaidAmount: Cents;
}

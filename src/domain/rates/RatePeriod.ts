import type { IsoMonth } from '../calendar/IsoMonth';
import type { MileageTier } from '../mileage/MileageTier';
import type { Cents, CurrencyCode } from '../money/Cents';

/** The `startMonth` of the first rate period, which covers all earlier months. */
export const FIRST_PERIOD_START_MONTH: IsoMonth = '0000-01';

export type PercentageField = 'pctBooks' | 'pctReadingCourses' | 'pctEquipment';

/** The reimbursement rules from `startMonth` until the next period starts. */
export interface RatePeriod {
  startMonth: IsoMonth;
  currency: CurrencyCode;
  dailyAllowance: Cents;
  pctBooks: number;
  pctReadingCourses: number;
  pctEquipment: number;
  mileageTiers: MileageTier[];
}

/** Returns the period that covers `month`. `ratePeriods` must be sorted by `startMonth`. */
export function getRatePeriod(ratePeriods: readonly RatePeriod[], month: IsoMonth): RatePeriod {
  const ratePeriod = ratePeriods.findLast((period) => period.startMonth <= month);
  if (!ratePeriod) {
    throw new RangeError(`ratePeriods has no period that covers month ${month}`);
  }
  return ratePeriod;
}

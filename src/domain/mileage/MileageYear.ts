import isDeepEqual from 'fast-deep-equal';
import { toIsoMonth, type IsoMonth } from '../calendar/IsoMonth';
import type { Cents } from '../money/Cents';

export interface MileageYear {
  year: number;
  /** The first month whose logged distance counts. `startingKm` covers the months before it. */
  startMonth: IsoMonth;
  startingKm: number;
  startingReimbursed: Cents;
}

/** Returns the starting values of a year for which the user has set none. */
export function createDefaultMileageYear(year: number): MileageYear {
  return { year, startMonth: toIsoMonth(year, 1), startingKm: 0, startingReimbursed: 0 };
}

export function hasStartingValues(mileageYear: MileageYear): boolean {
  return !isDeepEqual(mileageYear, createDefaultMileageYear(mileageYear.year));
}

import type { IsoMonth } from '../calendar/IsoMonth';
import type { Cents } from '../money/Cents';

export interface MileageYear {
  year: number;
  /** The first month whose logged distance counts. `startingKm` covers the months before it. */
  startMonth: IsoMonth;
  startingKm: number;
  startingReimbursed: Cents;
}

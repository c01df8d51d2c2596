import { toIsoMonth, type IsoMonth } from '../calendar/IsoMonth';
import type { YearSummary } from '../report/YearSummary';

/**
 * Returns the month from which the user appears to log trips in the year of `summary`. It never
 * follows a month with activity, whose distance would then go unpaid.
 */
export function suggestStartMonth(summary: YearSummary, currentMonth: IsoMonth): IsoMonth {
  const firstMonth = summary.months.find(
    ({ month, hours, km }) => month === currentMonth || hours > 0 || km > 0,
  );
  return firstMonth?.month ?? toIsoMonth(summary.year, 1);
}

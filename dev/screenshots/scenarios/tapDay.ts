import { getDayOfMonth, type IsoDate } from '../../../src/domain/calendar/IsoDate';
import { getYear } from '../../../src/domain/calendar/IsoMonth';
import type { AppDriver } from '../createAppDriver';

/** Taps `date` in the calendar or the week strip. */
export function tapDay(app: AppDriver, date: IsoDate): Promise<void> {
  // Only the numbers are matched, because Node and Chromium can format a date differently.
  return app.tapControl(new RegExp(`^\\D+${getDayOfMonth(date)}\\D+${getYear(date)}`));
}

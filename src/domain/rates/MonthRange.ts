import { shiftMonth, toIsoMonth, type IsoMonth } from '../calendar/IsoMonth';
import type { RatePeriod } from './RatePeriod';

export interface MonthRange {
  startMonth: IsoMonth;
  /** Inclusive; `null` for a range without an end. */
  endMonth: IsoMonth | null;
}

/** Returns the month of `range` that is nearest to `month`. */
export function clampMonth(month: IsoMonth, { startMonth, endMonth }: MonthRange): IsoMonth {
  if (month < startMonth) {
    return startMonth;
  }
  return endMonth !== null && month > endMonth ? endMonth : month;
}

export function isMonthInRange(month: IsoMonth, range: MonthRange): boolean {
  return clampMonth(month, range) === month;
}

/** Returns the months from `startMonth` until `nextPeriod` starts. */
export function createRangeUntil(
  startMonth: IsoMonth,
  nextPeriod: RatePeriod | undefined,
): MonthRange {
  return { startMonth, endMonth: nextPeriod ? shiftMonth(nextPeriod.startMonth, -1) : null };
}

export function getPeriodRange(
  ratePeriods: readonly RatePeriod[],
  startMonth: IsoMonth,
): MonthRange {
  const nextPeriod = ratePeriods.find((period) => period.startMonth > startMonth);
  return createRangeUntil(startMonth, nextPeriod);
}

export function getYearRange(year: number): MonthRange {
  return { startMonth: toIsoMonth(year, 1), endMonth: toIsoMonth(year, 12) };
}

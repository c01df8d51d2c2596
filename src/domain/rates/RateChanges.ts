import isDeepEqual from 'fast-deep-equal';
import type { IsoMonth } from '../calendar/IsoMonth';
import { createDefaultRatePeriod } from '../records/defaultRecords';
import { createRangeUntil, isMonthInRange, type MonthRange } from './MonthRange';
import { getRatePeriod, type RatePeriod } from './RatePeriod';

export type RateChanges = Partial<Omit<RatePeriod, 'startMonth'>>;

type RateField = keyof RateChanges;

function listFields(changes: RateChanges): RateField[] {
  return Object.keys(changes) as RateField[];
}

function hasEqualFields(first: RateChanges, second: RateChanges, fields: RateField[]): boolean {
  return fields.every((field) => isDeepEqual(first[field], second[field]));
}

/** Returns the fields of `rates` that differ from `period`. */
export function pickChangedRates(period: RatePeriod, rates: RateChanges): RateChanges {
  const fields = listFields(rates).filter((field) => !isDeepEqual(period[field], rates[field]));
  return Object.fromEntries(fields.map((field) => [field, rates[field]]));
}

/** Returns whether `changes` only replace defaults that the user never set. */
export function isInitialSetup(period: RatePeriod, changes: RateChanges): boolean {
  const defaultPeriod = createDefaultRatePeriod(period.currency);
  return !changes.currency && hasEqualFields(period, defaultPeriod, listFields(changes));
}

/**
 * Returns the months around `month` that share the values that `changes` replace. The range can
 * span several periods: one that only raised the allowance holds a copy of the same tiers.
 */
export function findCorrectionRange(
  ratePeriods: readonly RatePeriod[],
  month: IsoMonth,
  changes: RateChanges,
): MonthRange {
  const currentPeriod = getRatePeriod(ratePeriods, month);
  const fields: RateField[] = ['currency', ...listFields(changes)];
  const isDifferent = (period: RatePeriod): boolean =>
    !hasEqualFields(period, currentPeriod, fields);

  const previousIndex = ratePeriods.findLastIndex(
    (period) => period.startMonth < month && isDifferent(period),
  );
  const firstPeriod = ratePeriods[previousIndex + 1] ?? currentPeriod;
  const nextPeriod = ratePeriods.find((period) => period.startMonth > month && isDifferent(period));
  return createRangeUntil(firstPeriod.startMonth, nextPeriod);
}

/** Returns the periods to store so that `changes` apply in `range`, which ends with a period. */
export function applyRateChanges(
  ratePeriods: readonly RatePeriod[],
  range: MonthRange,
  changes: RateChanges,
): RatePeriod[] {
  const { startMonth } = range;
  const firstPeriod = { ...getRatePeriod(ratePeriods, startMonth), startMonth };
  const laterPeriods = ratePeriods.filter(
    (period) => period.startMonth > startMonth && isMonthInRange(period.startMonth, range),
  );
  return [firstPeriod, ...laterPeriods].map((period) => ({ ...period, ...changes }));
}

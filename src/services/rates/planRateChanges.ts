import { shiftMonth, type IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthRange } from '../../domain/rates/MonthRange';
import {
  findCorrectionRange,
  isInitialSetup,
  type RateChanges,
} from '../../domain/rates/RateChanges';
import { FIRST_PERIOD_START_MONTH, getRatePeriod } from '../../domain/rates/RatePeriod';
import { listRecords } from '../../infrastructure/database/readRecords';
import { hasEntriesBetween } from '../../infrastructure/database/repositories/rateRepository';
import type { ServiceContext } from '../ServiceContext';

export interface RateChangePlan {
  /** The months that change when the user corrects the current rates. */
  correctionRange: MonthRange;
  /** The months from which the changes can apply instead. */
  startMonthRange: MonthRange;
  /** Whether a correction reprices an earlier month, so that the user must be asked. */
  affectsEarlierEntries: boolean;
  isInitialSetup: boolean;
}

/**
 * Describes the ways to apply `changes` to the rates of `currentMonth`. It writes nothing.
 * `periodRange` confines the changes to one period, which contains `currentMonth`.
 */
export function planRateChanges(
  { database }: ServiceContext,
  currentMonth: IsoMonth,
  changes: RateChanges,
  periodRange?: MonthRange,
): Promise<RateChangePlan> {
  return database.read(async (session) => {
    const ratePeriods = await listRecords(session, 'ratePeriod');
    const correctionRange = periodRange ?? findCorrectionRange(ratePeriods, currentMonth, changes);
    const { startMonth, endMonth } = correctionRange;
    return {
      correctionRange,
      startMonthRange: {
        startMonth:
          startMonth === FIRST_PERIOD_START_MONTH ? startMonth : shiftMonth(startMonth, 1),
        endMonth,
      },
      affectsEarlierEntries: await hasEntriesBetween(session, startMonth, currentMonth),
      isInitialSetup: isInitialSetup(getRatePeriod(ratePeriods, currentMonth), changes),
    };
  });
}

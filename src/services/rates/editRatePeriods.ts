import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthRange } from '../../domain/rates/MonthRange';
import { applyRateChanges, type RateChanges } from '../../domain/rates/RateChanges';
import { FIRST_PERIOD_START_MONTH } from '../../domain/rates/RatePeriod';
import { listRecords } from '../../infrastructure/database/readRecords';
import { deleteRecord, saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

export function saveRateChanges(
  { database }: ServiceContext,
  range: MonthRange,
  changes: RateChanges,
): Promise<void> {
  return database.write(async (transaction) => {
    const ratePeriods = await listRecords(transaction, 'ratePeriod');
    for (const period of applyRateChanges(ratePeriods, range, changes)) {
      await saveRecord(transaction, 'ratePeriod', period);
    }
  });
}

/** Starts a period in `startMonth` with a copy of the rates that apply in that month. */
export function addRatePeriod(context: ServiceContext, startMonth: IsoMonth): Promise<void> {
  return saveRateChanges(context, { startMonth, endMonth: startMonth }, {});
}

/** Deletes a period, so that the previous one covers its months. */
export function deleteRatePeriod(
  { database }: ServiceContext,
  startMonth: IsoMonth,
): Promise<void> {
  return database.write(async (transaction) => {
    if (startMonth === FIRST_PERIOD_START_MONTH) {
      throw new RangeError(`startMonth must be later than ${FIRST_PERIOD_START_MONTH}`);
    }
    await deleteRecord(transaction, 'ratePeriod', startMonth);
  });
}

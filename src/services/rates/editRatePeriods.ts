import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { getPeriodRange, type MonthRange } from '../../domain/rates/MonthRange';
import { applyRateChanges, type RateChanges } from '../../domain/rates/RateChanges';
import { FIRST_PERIOD_START_MONTH } from '../../domain/rates/RatePeriod';
import type { Transaction } from '../../infrastructure/database/Database';
import { listRecords } from '../../infrastructure/database/readRecords';
import { listArchivedMonths } from '../../infrastructure/database/repositories/monthRepository';
import { listReceiptsInOtherCurrency } from '../../infrastructure/database/repositories/rateRepository';
import { deleteRecord, saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

/** Sets to `needsReview` each receipt whose open month no longer has its `claimCurrency`. */
async function resetReceiptsInOtherCurrency(transaction: Transaction): Promise<void> {
  const ratePeriods = await listRecords(transaction, 'ratePeriod');
  const archivedMonths = await listArchivedMonths(transaction);
  for (const { startMonth, currency } of ratePeriods) {
    const range = getPeriodRange(ratePeriods, startMonth);
    const receipts = await listReceiptsInOtherCurrency(transaction, range, currency);
    for (const receipt of receipts.filter(({ month }) => !archivedMonths.includes(month))) {
      await saveRecord(transaction, 'receipt', { ...receipt, status: 'needsReview' });
    }
  }
}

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
    if (changes.currency) {
      await resetReceiptsInOtherCurrency(transaction);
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
    await resetReceiptsInOtherCurrency(transaction);
  });
}

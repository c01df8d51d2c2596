import { and, eq, gt, gte, lt } from 'drizzle-orm';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import { FIRST_PERIOD_START_MONTH } from '../../../domain/rates/RatePeriod';
import type { Session, Transaction } from '../Database';
import { countRecords, listRecords } from '../readRecords';
import { dayEntries, ratePeriods, receipts } from '../schema';
import { DEFAULT_RECORD_TIME } from '../writeRecords';

/** The `updatedAt` that sync gives a default rate period on which days or receipts depend. */
export const USED_DEFAULT_PERIOD_TIME = DEFAULT_RECORD_TIME + 1;

/** Returns the number of days and receipts. */
export async function countEntries(session: Session): Promise<number> {
  return (await countRecords(session, 'dayEntry')) + (await countRecords(session, 'receipt'));
}

/** Returns whether a day or a receipt exists from `startMonth` until before `excludedMonth`. */
export async function hasEntriesBetween(
  session: Session,
  startMonth: IsoMonth,
  excludedMonth: IsoMonth,
): Promise<boolean> {
  const [day] = await listRecords(session, 'dayEntry', {
    where: and(gte(dayEntries.date, startMonth), lt(dayEntries.date, excludedMonth)),
    limit: 1,
  });
  const [receipt] = await listRecords(session, 'receipt', {
    where: and(gte(receipts.month, startMonth), lt(receipts.month, excludedMonth)),
    limit: 1,
  });
  return day !== undefined || receipt !== undefined;
}

/** Lowers the `updatedAt` of the first rate period, and never raises it. */
export async function backdateFirstPeriod(
  transaction: Transaction,
  updatedAt: number,
): Promise<void> {
  const isFirstPeriod = eq(ratePeriods.startMonth, FIRST_PERIOD_START_MONTH);
  await transaction.orm
    .update(ratePeriods)
    .set({ updatedAt })
    .where(and(isFirstPeriod, gt(ratePeriods.updatedAt, updatedAt)));
}

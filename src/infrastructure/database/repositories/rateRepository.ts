import { and, gte, lt } from 'drizzle-orm';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import type { Session } from '../Database';
import { listRecords } from '../readRecords';
import { dayEntries, receipts } from '../schema';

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

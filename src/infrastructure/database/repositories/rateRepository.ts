import { and, eq, gte, lt, lte, ne } from 'drizzle-orm';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import type { CurrencyCode } from '../../../domain/money/Cents';
import type { MonthRange } from '../../../domain/rates/MonthRange';
import type { Receipt } from '../../../domain/receipt/Receipt';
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

/** Returns the receipts of `range` that were confirmed in a currency other than `currency`. */
export function listReceiptsInOtherCurrency(
  session: Session,
  { startMonth, endMonth }: MonthRange,
  currency: CurrencyCode,
): Promise<Receipt[]> {
  return listRecords(session, 'receipt', {
    where: and(
      gte(receipts.month, startMonth),
      endMonth === null ? undefined : lte(receipts.month, endMonth),
      eq(receipts.status, 'confirmed'),
      ne(receipts.claimCurrency, currency),
    ),
  });
}

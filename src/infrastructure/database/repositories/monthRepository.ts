import { and, between, desc, eq, isNull, lt, ne } from 'drizzle-orm';
import type { IsoDate } from '../../../domain/calendar/IsoDate';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import type { DayEntry } from '../../../domain/day/DayEntry';
import type { Receipt } from '../../../domain/receipt/Receipt';
import { compareReceipts } from '../../../domain/receipt/compareReceipts';
import type { Session } from '../Database';
import { findRecord, listRecords } from '../readRecords';
import { dayEntries, receipts } from '../schema';
import { matchClaimMonth } from './claimRepository';

/** Returns the non-empty days from `firstDate` to `lastDate` inclusive, in date order. */
export function listDaysBetween(
  session: Session,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<DayEntry[]> {
  return listRecords(session, 'dayEntry', { where: between(dayEntries.date, firstDate, lastDate) });
}

export function listMonthDays(session: Session, month: IsoMonth): Promise<DayEntry[]> {
  return listDaysBetween(session, `${month}-01`, `${month}-31`);
}

/** Returns the latest day before `beforeDate` that has hours and is neither leave nor recovery. */
export async function findLastWorkingDay(
  session: Session,
  beforeDate: IsoDate,
): Promise<DayEntry | undefined> {
  const { date, deletedAt, leaveKind, hours } = dayEntries;
  const [row] = await session.orm
    .select({ date })
    .from(dayEntries)
    .where(and(lt(date, beforeDate), isNull(deletedAt), eq(leaveKind, 'none'), ne(hours, [])))
    .orderBy(desc(date))
    .limit(1);
  return row && findRecord(session, 'dayEntry', row.date);
}

/** Returns the receipts that count in `month`, in report order. */
export async function listMonthReceipts(session: Session, month: IsoMonth): Promise<Receipt[]> {
  const where = matchClaimMonth(session, month);
  const monthReceipts = await listRecords(session, 'receipt', { where });
  return monthReceipts.map((receipt) => ({ ...receipt, month })).sort(compareReceipts);
}

/** Returns the receipts whose stored `month` is `month`, wherever they count. */
export function listStoredMonthReceipts(session: Session, month: IsoMonth): Promise<Receipt[]> {
  return listRecords(session, 'receipt', { where: eq(receipts.month, month) });
}

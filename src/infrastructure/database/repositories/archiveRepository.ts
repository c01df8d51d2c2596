import { and, between, desc, eq, isNull, sql } from 'drizzle-orm';
import type { ArchiveSummary, MonthArchive } from '../../../domain/archive/MonthArchive';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import type { Cents } from '../../../domain/money/Cents';
import type { Session } from '../Database';
import { findRecord } from '../readRecords';
import { monthArchives } from '../schema';
import { DUPLICATE_AMOUNT } from './claimRepository';

export const IS_CLOSED_ARCHIVE = and(
  eq(monthArchives.state, 'archived'),
  isNull(monthArchives.deletedAt),
);

export async function listArchivedMonths(session: Session): Promise<IsoMonth[]> {
  const rows = await session.orm
    .select({ month: monthArchives.month })
    .from(monthArchives)
    .where(IS_CLOSED_ARCHIVE);
  return rows.map((row) => row.month);
}

/** Returns the archive of `month`, unless the month was never archived or has been reopened. */
export async function findClosedArchive(
  session: Session,
  month: IsoMonth,
): Promise<MonthArchive | undefined> {
  const archive = await findRecord(session, 'monthArchive', month);
  return archive?.state === 'archived' ? archive : undefined;
}

/** Returns the archived months of `year`, or of all years, newest first. */
export function listArchiveSummaries(session: Session, year?: number): Promise<ArchiveSummary[]> {
  const { month, closedAt, currency, archivedAmount } = monthArchives;
  const grandTotal = sql<Cents>`${monthArchives.grandTotal} - ${DUPLICATE_AMOUNT}`;
  const isInYear = year === undefined ? undefined : between(month, `${year}-01`, `${year}-12`);
  return session.orm
    .select({ month, closedAt, currency, grandTotal, archivedAmount })
    .from(monthArchives)
    .where(and(isInYear, IS_CLOSED_ARCHIVE))
    .orderBy(desc(month));
}

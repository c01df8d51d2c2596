import { and, count, eq, isNull, max, ne, notInArray, type SQL } from 'drizzle-orm';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import type { Receipt } from '../../../domain/receipt/Receipt';
import type { Session } from '../Database';
import { listRecords } from '../readRecords';
import { receipts } from '../schema';
import { listArchivedMonths } from './archiveRepository';

export type PendingReceipt = Pick<Receipt, 'id' | 'imagePath'>;
export type DuplicateCriteria = Pick<Receipt, 'id' | 'fileHash' | 'date' | 'invoiceAmount'>;

export interface DuplicateMatch {
  reason: 'sameFile' | 'sameDateAndAmount';
  receipt: Receipt;
}

/** Returns the number of receipts in `month` and the `order` of the next one. */
export async function readMonthUsage(
  session: Session,
  month: IsoMonth,
): Promise<{ receiptCount: number; nextOrder: number }> {
  const [row] = await session.orm
    .select({ receiptCount: count(), maxOrder: max(receipts.order) })
    .from(receipts)
    .where(and(eq(receipts.month, month), isNull(receipts.deletedAt)));
  return { receiptCount: row?.receiptCount ?? 0, nextOrder: (row?.maxOrder ?? -1) + 1 };
}

/** Returns the first `pending` receipt in import order, ignoring archived months. */
export async function findPendingReceipt(session: Session): Promise<PendingReceipt | undefined> {
  const isInOpenMonth = notInArray(receipts.month, await listArchivedMonths(session));
  const [receipt] = await session.orm
    .select({ id: receipts.id, imagePath: receipts.imagePath })
    .from(receipts)
    .where(and(eq(receipts.status, 'pending'), isNull(receipts.deletedAt), isInOpenMonth))
    .orderBy(receipts.order)
    .limit(1);
  return receipt;
}

/** Searches all months for another receipt with the same file, or the same date and amount. */
export async function findDuplicateReceipt(
  session: Session,
  { id, fileHash, date, invoiceAmount }: DuplicateCriteria,
): Promise<DuplicateMatch | null> {
  async function findMatch(
    reason: DuplicateMatch['reason'],
    ...conditions: SQL[]
  ): Promise<DuplicateMatch | null> {
    const where = and(ne(receipts.id, id), ...conditions);
    const [receipt] = await listRecords(session, 'receipt', { where, limit: 1 });
    return receipt ? { reason, receipt } : null;
  }

  const fileMatch = fileHash ? await findMatch('sameFile', eq(receipts.fileHash, fileHash)) : null;
  if (fileMatch || date === null || invoiceAmount === null) {
    return fileMatch;
  }
  return findMatch(
    'sameDateAndAmount',
    eq(receipts.date, date),
    eq(receipts.invoiceAmount, invoiceAmount),
  );
}

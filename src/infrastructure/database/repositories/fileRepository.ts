import { desc, isNull } from 'drizzle-orm';
import type { Session } from '../Database';
import { monthArchives, receipts } from '../schema';
import { IS_CLOSED_ARCHIVE } from './archiveRepository';

/** Returns the relative path of every file that a receipt or an archive uses, newest receipts first. */
export async function listReferencedPaths(session: Session): Promise<string[]> {
  const receiptRows = await session.orm
    .select({ imagePath: receipts.imagePath })
    .from(receipts)
    .where(isNull(receipts.deletedAt))
    .orderBy(desc(receipts.month), desc(receipts.order));
  const archiveRows = await session.orm
    .select({ zipPath: monthArchives.zipPath, receiptPaths: monthArchives.receiptPaths })
    .from(monthArchives)
    .where(IS_CLOSED_ARCHIVE)
    .orderBy(desc(monthArchives.month));
  const paths = [
    ...receiptRows.map((row) => row.imagePath),
    ...archiveRows.flatMap((row) => [...row.receiptPaths, row.zipPath]),
  ];
  return [...new Set(paths)].filter((path) => path !== null);
}

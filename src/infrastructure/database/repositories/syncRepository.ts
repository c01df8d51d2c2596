import { and, eq, inArray, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import type { RecordType } from '../../../domain/records/RecordType';
import type { VersionedRecord } from '../../../domain/records/VersionedRecord';
import type { Session, Transaction } from '../Database';
import { countRows, listVersionedRecords, readRecordsByKey } from '../readRecords';
import { RECORD_TABLES, RECORD_TYPES } from '../recordTables';
import { receipts, uploadedFiles } from '../schema';

/** A receipt waits until recognition ends, so that no other device recognises it as well. */
function createPushableCondition(type: RecordType): SQL | undefined {
  const isDirty = eq(RECORD_TABLES[type].table.isDirty, true);
  if (type !== 'receipt') {
    return isDirty;
  }
  return and(isDirty, or(ne(receipts.status, 'pending'), isNotNull(receipts.deletedAt)));
}

export async function countPushableRecords(session: Session): Promise<number> {
  let recordCount = 0;
  for (const type of RECORD_TYPES) {
    recordCount += await countRows(session, type, createPushableCondition(type));
  }
  return recordCount;
}

export function listPushableRecords(
  session: Session,
  type: RecordType,
  page: { afterKey: string | undefined; limit: number },
): Promise<VersionedRecord[]> {
  return listVersionedRecords(session, type, { ...page, where: createPushableCondition(type) });
}

/** Clears `isDirty` on each row that equals its server version. Returns the versions that differ. */
export async function markUnchangedRecordsClean(
  transaction: Transaction,
  serverRecords: VersionedRecord[],
): Promise<VersionedRecord[]> {
  const differingRecords = new Set(serverRecords);
  for (const type of new Set(serverRecords.map((record) => record.type))) {
    const { table, keyColumn } = RECORD_TABLES[type];
    const records = serverRecords.filter((record) => record.type === type);
    const keys = records.map((record) => record.key);
    const storedRecordsByKey = await readRecordsByKey(transaction, type, keys);
    const unchangedRecords = records.filter((record) =>
      isDeepEqual(record, storedRecordsByKey.get(record.key)),
    );
    const unchangedKeys = unchangedRecords.map((record) => record.key);
    await transaction.orm
      .update(table)
      .set({ isDirty: false })
      .where(inArray(keyColumn, unchangedKeys));
    unchangedRecords.forEach((record) => differingRecords.delete(record));
  }
  return [...differingRecords];
}

export async function markRecordsAndFilesDirty(transaction: Transaction): Promise<void> {
  for (const type of RECORD_TYPES) {
    await transaction.orm.update(RECORD_TABLES[type].table).set({ isDirty: true });
  }
  await transaction.orm.delete(uploadedFiles);
}

export async function listUploadedPaths(session: Session): Promise<string[]> {
  const rows = await session.orm.select().from(uploadedFiles);
  return rows.map((row) => row.path);
}

export async function addUploadedPath(transaction: Transaction, path: string): Promise<void> {
  await transaction.orm.insert(uploadedFiles).values({ path }).onConflictDoNothing();
}

export async function removeUploadedPath(transaction: Transaction, path: string): Promise<void> {
  await transaction.orm.delete(uploadedFiles).where(eq(uploadedFiles.path, path));
}

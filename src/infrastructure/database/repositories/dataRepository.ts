import { count, gt, inArray, isNull } from 'drizzle-orm';
import type { RecordType } from '../../../domain/records/RecordType';
import type { VersionedRecord } from '../../../domain/records/VersionedRecord';
import type { Session, Transaction } from '../Database';
import { listVersionedRecords } from '../readRecords';
import { RECORD_TABLES, RECORD_TYPES } from '../recordTables';
import * as schema from '../schema';

/** Deleted records are not counted. */
export async function countRecords(session: Session, type: RecordType): Promise<number> {
  const { table } = RECORD_TABLES[type];
  const [row] = await session.orm
    .select({ rowCount: count() })
    .from(table)
    .where(isNull(table.deletedAt));
  return row?.rowCount ?? 0;
}

/** Returns up to `limit` records whose key follows `afterKey`, including deleted ones. */
export function listRecordPage(
  session: Session,
  type: RecordType,
  limit: number,
  afterKey?: string,
): Promise<VersionedRecord[]> {
  const where = afterKey === undefined ? undefined : gt(RECORD_TABLES[type].keyColumn, afterKey);
  return listVersionedRecords(session, type, { where, limit });
}

/** Returns the stored records that have one of `keys`, including deleted ones. */
export async function readRecordsByKey(
  session: Session,
  type: RecordType,
  keys: string[],
): Promise<Map<string, VersionedRecord>> {
  const where = inArray(RECORD_TABLES[type].keyColumn, keys);
  const records = await listVersionedRecords(session, type, { where });
  return new Map(records.map((record) => [record.key, record]));
}

/** Empties every table. Unlike `deleteRecord`, it leaves no row for sync to push as a deletion. */
export async function deleteAllRows(transaction: Transaction): Promise<void> {
  for (const table of Object.values(schema)) {
    await transaction.orm.delete(table);
  }
  RECORD_TYPES.forEach((type) => transaction.changedTopics.add(type));
  transaction.changedTopics.add('deviceSetting').add('file');
}

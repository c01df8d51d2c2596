import { and, count, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import type { RecordsByType, RecordType } from '../../domain/records/RecordType';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import type { Session } from './Database';
import { getRecordKey, RECORD_TABLES } from './recordTables';

interface RecordQuery {
  where?: SQL;
  /** The last key of the previous page. */
  afterKey?: string;
  limit?: number;
}

/** Returns the matching records in key order, including deleted ones. */
export async function listVersionedRecords<Type extends RecordType>(
  session: Session,
  type: Type,
  { where, afterKey, limit }: RecordQuery = {},
): Promise<VersionedRecord<Type>[]> {
  const { table, keyColumn } = RECORD_TABLES[type];
  const isAfterKey = afterKey === undefined ? undefined : gt(keyColumn, afterKey);
  const query = session.orm.select().from(table).where(and(where, isAfterKey)).orderBy(keyColumn);
  const rows: Record<string, unknown>[] = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ updatedAt, deletedAt, isDirty, ...columns }) => {
    // The round-trip test in writeRecords.test.ts checks each table against its record type.
    const data = columns as unknown as RecordsByType[Type];
    return {
      type,
      key: getRecordKey(type, data),
      data,
      updatedAt: updatedAt as number,
      deletedAt: deletedAt as number | null,
    };
  });
}

/** Returns the record with `key`, even when it is deleted. */
export async function findVersionedRecord<Type extends RecordType>(
  session: Session,
  type: Type,
  key: string,
): Promise<VersionedRecord<Type> | undefined> {
  const where = eq(RECORD_TABLES[type].keyColumn, key);
  const [record] = await listVersionedRecords(session, type, { where });
  return record;
}

/** Returns the matching records in key order, without deleted ones. */
export async function listRecords<Type extends RecordType>(
  session: Session,
  type: Type,
  query: RecordQuery = {},
): Promise<RecordsByType[Type][]> {
  const records = await listVersionedRecords(session, type, {
    ...query,
    where: and(isNull(RECORD_TABLES[type].table.deletedAt), query.where),
  });
  return records.map((record) => record.data);
}

export async function findRecord<Type extends RecordType>(
  session: Session,
  type: Type,
  key: string,
): Promise<RecordsByType[Type] | undefined> {
  const record = await findVersionedRecord(session, type, key);
  return record?.deletedAt === null ? record.data : undefined;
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

/** Counts the rows that match `where`, including deleted ones. */
export async function countRows(session: Session, type: RecordType, where?: SQL): Promise<number> {
  const { table } = RECORD_TABLES[type];
  const [row] = await session.orm.select({ rowCount: count() }).from(table).where(where);
  return row?.rowCount ?? 0;
}

/** Deleted records are not counted. */
export function countRecords(session: Session, type: RecordType): Promise<number> {
  return countRows(session, type, isNull(RECORD_TABLES[type].table.deletedAt));
}

import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { RecordsByType, RecordType } from '../../domain/records/RecordType';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import type { Session } from './Database';
import { getRecordKey, RECORD_TABLES } from './recordTables';

interface RecordQuery {
  where?: SQL;
  limit?: number;
}

/** Returns the matching records in key order, including deleted ones. */
export async function listVersionedRecords<Type extends RecordType>(
  session: Session,
  type: Type,
  { where, limit }: RecordQuery = {},
): Promise<VersionedRecord<Type>[]> {
  const { table, keyColumn } = RECORD_TABLES[type];
  const query = session.orm.select().from(table).where(where).orderBy(keyColumn);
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
  { where, limit }: RecordQuery = {},
): Promise<RecordsByType[Type][]> {
  const records = await listVersionedRecords(session, type, {
    where: and(isNull(RECORD_TABLES[type].table.deletedAt), where),
    limit,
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

import { getTableColumns } from 'drizzle-orm';
import type { VersionedRecord } from '../../../domain/records/VersionedRecord';
import { STORED_FILE_PATH } from '../../../domain/records/storedFilePaths';
import { listRecordPaths } from '../../../domain/sync/listRecordPaths';
import { getRecordKey, RECORD_TABLES } from '../../../infrastructure/database/recordTables';

function matchesTableColumns({ type, data, updatedAt, deletedAt }: VersionedRecord): boolean {
  const row: Record<string, unknown> = { ...data, updatedAt, deletedAt, isDirty: false };
  return Object.entries(getTableColumns(RECORD_TABLES[type].table)).every(([field, column]) => {
    const expectedType = column.dataType === 'json' ? 'object' : column.dataType;
    return row[field] === null ? !column.notNull : typeof row[field] === expectedType;
  });
}

/** Checks that a pulled record can be stored, and names no file outside the app's directories. */
export function isValidRecord(record: VersionedRecord): boolean {
  return (
    record.type in RECORD_TABLES &&
    matchesTableColumns(record) &&
    record.key === getRecordKey(record.type, record.data) &&
    listRecordPaths(record).every((path) => STORED_FILE_PATH.test(path))
  );
}

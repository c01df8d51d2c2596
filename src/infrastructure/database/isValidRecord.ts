import { getTableColumns } from 'drizzle-orm';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import { listRecordPaths } from '../../domain/records/listRecordPaths';
import { STORED_FILE_PATH } from '../../domain/records/storedFilePaths';
import { getRecordKey, RECORD_TABLES } from './recordTables';

function matchesTableColumns({ type, data, updatedAt, deletedAt }: VersionedRecord): boolean {
  const row: Record<string, unknown> = { ...data, updatedAt, deletedAt, isDirty: false };
  return Object.entries(getTableColumns(RECORD_TABLES[type].table)).every(([field, column]) => {
    const expectedType = column.dataType === 'json' ? 'object' : column.dataType;
    return row[field] === null ? !column.notNull : typeof row[field] === expectedType;
  });
}

/** Checks that a record from sync or a backup fits its table and has only valid file paths. */
export function isValidRecord(record: VersionedRecord): boolean {
  return (
    record.type in RECORD_TABLES &&
    matchesTableColumns(record) &&
    record.key === getRecordKey(record.type, record.data) &&
    listRecordPaths(record).every((path) => STORED_FILE_PATH.test(path))
  );
}

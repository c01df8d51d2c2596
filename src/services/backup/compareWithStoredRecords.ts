import type { RecordType } from '../../domain/records/RecordType';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import type { Session } from '../../infrastructure/database/Database';
import { readRecordsByKey } from '../../infrastructure/database/readRecords';
import { DEFAULT_RECORD_TIME } from '../../infrastructure/database/writeRecords';

interface RecordComparison {
  /** The records of which this device has no version, or another one. */
  differingRecords: VersionedRecord[];
  /** The records that exist in the backup and that this device has never stored. */
  newRecords: VersionedRecord[];
  /** The records that exist in the backup and were deleted later. */
  deletedSinceRecords: VersionedRecord[];
}

/** All defaults share one `updatedAt`, although their currency differs between devices. */
function isSameVersion(record: VersionedRecord, storedRecord?: VersionedRecord): boolean {
  return record.updatedAt === storedRecord?.updatedAt && record.updatedAt !== DEFAULT_RECORD_TIME;
}

function isDeletedSince(record: VersionedRecord, storedRecord?: VersionedRecord): boolean {
  if (!storedRecord || storedRecord.deletedAt === null) {
    return false;
  }
  return record.deletedAt === null && storedRecord.updatedAt >= record.updatedAt;
}

export async function compareWithStoredRecords(
  session: Session,
  type: RecordType,
  records: VersionedRecord[],
): Promise<RecordComparison> {
  const keys = records.map((record) => record.key);
  const stored = await readRecordsByKey(session, type, keys);
  return {
    differingRecords: records.filter((record) => !isSameVersion(record, stored.get(record.key))),
    newRecords: records.filter((record) => record.deletedAt === null && !stored.has(record.key)),
    deletedSinceRecords: records.filter((record) => isDeletedSince(record, stored.get(record.key))),
  };
}

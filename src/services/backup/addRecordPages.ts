import type { MonthArchive } from '../../domain/archive/MonthArchive';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import type { Session } from '../../infrastructure/database/Database';
import { listVersionedRecords } from '../../infrastructure/database/readRecords';
import { RECORD_TYPES } from '../../infrastructure/database/recordTables';
import { throwIfCancelled } from '../Progress';
import type { RecordPageEntry } from './backupFormat';
import type { AddContent } from './writeBackupFile';

const RECORDS_PER_PAGE = 200;
/** An archive holds the snapshot of a whole month. */
const ARCHIVES_PER_PAGE = 1;

/** A backup omits the ZIPs: they repeat every receipt, and `exportMonth` rebuilds them. */
function removeZipPath(record: VersionedRecord): VersionedRecord {
  if (record.type !== 'monthArchive') {
    return record;
  }
  return { ...record, data: { ...(record.data as MonthArchive), zipPath: null } };
}

/** Adds every record to the backup, including deleted ones. */
export async function addRecordPages(
  session: Session,
  addContent: AddContent,
  signal: AbortSignal | undefined,
): Promise<RecordPageEntry[]> {
  const pages: RecordPageEntry[] = [];
  for (const type of RECORD_TYPES) {
    const limit = type === 'monthArchive' ? ARCHIVES_PER_PAGE : RECORDS_PER_PAGE;
    let records = await listVersionedRecords(session, type, { limit });
    while (records.length > 0) {
      throwIfCancelled(signal);
      pages.push({ type, sha256: await addContent(JSON.stringify(records.map(removeZipPath))) });
      records = await listVersionedRecords(session, type, { afterKey: records.at(-1)?.key, limit });
    }
  }
  return pages;
}

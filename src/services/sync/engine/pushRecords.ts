import {
  MAX_PAGE_PAYLOAD_BYTES,
  MAX_PAGE_RECORD_COUNT,
  type EncryptedRecord,
} from '../../../api/syncProtocol';
import type { VersionedRecord } from '../../../domain/records/VersionedRecord';
import { listRecordPaths } from '../../../domain/records/listRecordPaths';
import { RECORD_TYPES } from '../../../infrastructure/database/recordTables';
import {
  countPushableRecords,
  listPushableRecords,
  markUnchangedRecordsClean,
} from '../../../infrastructure/database/repositories/syncRepository';
import { DEFAULT_RECORD_TIME } from '../../../infrastructure/database/writeRecords';
import type { Progress } from '../../Progress';
import { updateSyncState } from '../syncState';
import { uploadFile } from './fileTransfer';
import type { SyncConnection } from './openSyncConnection';
import { encryptRecord } from './recordEncryption';

interface OutgoingRecord {
  record: VersionedRecord;
  encryptedRecord: EncryptedRecord;
}

/** Visits receipts and archives last, so that days and settings never wait for an upload. */
async function forEachPushableBatch(
  { database }: SyncConnection,
  handleBatch: (records: VersionedRecord[]) => Promise<void>,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    let records: VersionedRecord[] = [];
    do {
      const range = { afterKey: records.at(-1)?.key, limit: MAX_PAGE_RECORD_COUNT };
      records = await database.read((session) => listPushableRecords(session, type, range));
      await handleBatch(records);
    } while (records.length === MAX_PAGE_RECORD_COUNT);
  }
}

async function pushPage(
  { client, database }: SyncConnection,
  page: OutgoingRecord[],
): Promise<void> {
  if (page.length === 0) {
    return;
  }
  await client.pushRecords(page.map(({ encryptedRecord }) => encryptedRecord));
  const records = page.map(({ record }) => record);
  await database.write(async (transaction) => {
    await markUnchangedRecordsClean(transaction, records);
    if (records.some((record) => record.updatedAt === DEFAULT_RECORD_TIME)) {
      // Defaults tie, so the server may have kept another version that the cursor has passed.
      await updateSyncState(transaction, { cursor: null });
    }
  });
}

/** Pushes the dirty records, each after its files. A record that fits in no page stays dirty. */
export async function pushRecords(
  connection: SyncConnection,
  onProgress: (progress: Progress) => void,
): Promise<{ pushedCount: number; hasOversizedRecord: boolean }> {
  const totalCount = await connection.database.read(countPushableRecords);
  let pushedCount = 0;
  let hasOversizedRecord = false;

  function reportProgress(): void {
    onProgress({ completedCount: pushedCount, totalCount: Math.max(totalCount, pushedCount + 1) });
  }

  await forEachPushableBatch(connection, async (records) => {
    let page: OutgoingRecord[] = [];
    let pageBytes = 0;
    for (const record of records) {
      const encryptedRecord = await encryptRecord(connection, record);
      const payloadBytes = encryptedRecord.payload.length;
      if (payloadBytes > MAX_PAGE_PAYLOAD_BYTES) {
        hasOversizedRecord = true;
        continue;
      }
      if (pageBytes + payloadBytes > MAX_PAGE_PAYLOAD_BYTES) {
        await pushPage(connection, page);
        page = [];
        pageBytes = 0;
      }
      const paths = record.deletedAt === null ? listRecordPaths(record) : [];
      if (page.length === 0 || paths.length > 0) {
        reportProgress();
      }
      for (const path of paths) {
        await uploadFile(connection, path);
      }
      page.push({ record, encryptedRecord });
      pageBytes += payloadBytes;
      pushedCount += 1;
    }
    await pushPage(connection, page);
  });
  return { pushedCount, hasOversizedRecord };
}

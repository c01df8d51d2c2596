import type { EncryptedRecord } from '../../../api/syncProtocol';
import type { VersionedRecord } from '../../../domain/records/VersionedRecord';
import { SyncError } from '../../../domain/sync/SyncError';
import { markUnchangedRecordsClean } from '../../../infrastructure/database/repositories/syncRepository';
import { mergeRecord } from '../../../infrastructure/database/writeRecords';
import { loadSyncState, updateSyncState } from '../syncState';
import type { SyncConnection } from './openSyncConnection';
import { decryptRecord } from './recordEncryption';

async function decryptReadableRecords(
  connection: SyncConnection,
  encryptedRecords: EncryptedRecord[],
): Promise<VersionedRecord[]> {
  const records: (VersionedRecord | null)[] = [];
  // One at a time, so that touch events are handled between records.
  for (const encryptedRecord of encryptedRecords) {
    records.push(await decryptRecord(connection, encryptedRecord));
  }
  return records.filter((record) => record !== null);
}

/**
 * Applies the server's changes page by page. The stored cursor stays before a page with an
 * unreadable record, so that the next run tries it again; all other records are still applied.
 */
export async function pullRecords(
  connection: SyncConnection,
): Promise<{ hasUnreadableRecord: boolean }> {
  const state = await loadSyncState(connection);
  let cursor = state.cursor;
  let hasNextPage = true;
  let hasUnreadableRecord = false;

  while (hasNextPage) {
    const page = await connection.client.pullPage(cursor);
    if (page.accountId !== state.accountId) {
      throw new SyncError('serverError');
    }
    const records = await decryptReadableRecords(connection, page.records);
    hasUnreadableRecord ||= records.length < page.records.length;
    await connection.database.write(async (transaction) => {
      // This device's own pushes come back unchanged, and must not make the screens reload.
      for (const record of await markUnchangedRecordsClean(transaction, records)) {
        await mergeRecord(transaction, record, { isDirty: false });
      }
      if (!hasUnreadableRecord && page.nextSince !== cursor) {
        await updateSyncState(transaction, { cursor: page.nextSince });
      }
    });
    cursor = page.nextSince;
    hasNextPage = page.hasNextPage;
  }
  return { hasUnreadableRecord };
}

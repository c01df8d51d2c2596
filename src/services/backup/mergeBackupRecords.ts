import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import { listRecordPaths } from '../../domain/sync/listRecordPaths';
import type { Transaction } from '../../infrastructure/database/Database';
import { removeUploadedPath } from '../../infrastructure/database/repositories/syncRepository';
import { mergeRecord, saveRecord } from '../../infrastructure/database/writeRecords';
import { compareWithStoredRecords } from './compareWithStoredRecords';
import type { BackupReader } from './readBackupFile';

interface MergeOptions {
  restoresDeletedRecords: boolean;
  /** Called after each page. */
  reportStep: () => void;
}

/** The server may have deleted these files while no record referred to them. */
async function markFilesDirty(transaction: Transaction, record: VersionedRecord): Promise<void> {
  const paths = record.deletedAt === null ? listRecordPaths(record) : [];
  for (const path of paths) {
    await removeUploadedPath(transaction, path);
  }
}

export async function mergeBackupRecords(
  transaction: Transaction,
  { manifest, readRecords }: BackupReader,
  { restoresDeletedRecords, reportStep }: MergeOptions,
): Promise<void> {
  for (const page of manifest.recordPages) {
    const records = await readRecords(page);
    const comparison = await compareWithStoredRecords(transaction, page.type, records);
    for (const record of comparison.differingRecords) {
      if (await mergeRecord(transaction, record, { isDirty: true })) {
        await markFilesDirty(transaction, record);
      }
    }
    for (const record of restoresDeletedRecords ? comparison.deletedSinceRecords : []) {
      // A new `updatedAt` lets the record win over its deletion on other devices too.
      await saveRecord(transaction, record.type, record.data);
      await markFilesDirty(transaction, record);
    }
    reportStep();
  }
}

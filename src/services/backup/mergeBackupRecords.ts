import { FIRST_PERIOD_START_MONTH, type RatePeriod } from '../../domain/rates/RatePeriod';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import { listRecordPaths } from '../../domain/records/listRecordPaths';
import type { Transaction } from '../../infrastructure/database/Database';
import { listRecords } from '../../infrastructure/database/readRecords';
import { removeUploadedPath } from '../../infrastructure/database/repositories/syncRepository';
import { deleteRecord, mergeRecord, saveRecord } from '../../infrastructure/database/writeRecords';
import { compareWithStoredRecords } from './compareWithStoredRecords';
import { readBackupRates, type RateSource } from './findRateConflict';
import type { BackupReader } from './readBackupFile';

interface MergeOptions {
  restoresDeletedRecords: boolean;
  rateSource: RateSource | undefined;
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

/** Writes each difference as a new edit, so that it applies on other devices too. */
async function replaceRatePeriods(transaction: Transaction, periods: RatePeriod[]): Promise<void> {
  const keptMonths = [FIRST_PERIOD_START_MONTH, ...periods.map((period) => period.startMonth)];
  for (const { startMonth } of await listRecords(transaction, 'ratePeriod')) {
    if (!keptMonths.includes(startMonth)) {
      await deleteRecord(transaction, 'ratePeriod', startMonth);
    }
  }
  for (const period of periods) {
    await saveRecord(transaction, 'ratePeriod', period);
  }
}

export async function mergeBackupRecords(
  transaction: Transaction,
  reader: BackupReader,
  { restoresDeletedRecords, rateSource, reportStep }: MergeOptions,
): Promise<void> {
  for (const page of reader.manifest.recordPages) {
    const isSkipped = page.type === 'ratePeriod' && rateSource === 'phone';
    const records = isSkipped ? [] : await reader.readRecords(page);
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
  if (rateSource === 'backup') {
    await replaceRatePeriods(transaction, (await readBackupRates(reader)).periods);
  }
}

import type { MonthArchive } from '../../domain/archive/MonthArchive';
import type { RecordType } from '../../domain/records/RecordType';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import { sumNumbers } from '../../domain/sumNumbers';
import type { FileStorage } from '../../infrastructure/device/fileStorage/FileStorage';
import type { ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import type { DataCounts } from '../data/loadDataOverview';
import { readStoredFileSizes } from '../files/readStoredFileSizes';
import { assertFreeSpace } from './assertFreeSpace';
import type { FileEntry } from './backupFormat';
import { compareWithStoredRecords } from './compareWithStoredRecords';
import { createStepReporter } from './createStepReporter';
import { findRateConflict, type RateConflict } from './findRateConflict';
import { readBackupFile, type BackupReader } from './readBackupFile';

export interface BackupSummary extends DataCounts {
  /** Milliseconds since the epoch. */
  createdAt: number;
  /** The records of any type that exist in the backup and were deleted later. */
  deletedSinceCount: number;
  rateConflict: RateConflict | null;
}

/** Deleted records and reopened archives are not counted. */
function isCounted({ type, data, deletedAt }: VersionedRecord): boolean {
  const isReopened = type === 'monthArchive' && (data as MonthArchive).state === 'open';
  return deletedAt === null && !isReopened;
}

/** A restore writes about as much as the backup holds, less the files that are already stored. */
async function assertSpaceForRestore(
  fileStorage: FileStorage,
  uri: string,
  files: FileEntry[],
): Promise<void> {
  const backupByteCount = (await fileStorage.getFileSize(uri)) ?? 0;
  const paths = files.map((file) => file.path);
  const storedSizes = await readStoredFileSizes(fileStorage, paths);
  await assertFreeSpace(fileStorage, backupByteCount - sumNumbers([...storedSizes.values()]));
}

async function summarizeRecords(
  { database }: ServiceContext,
  reader: BackupReader,
  reportStep: () => void,
): Promise<BackupSummary> {
  const { manifest, readRecords } = reader;
  const counts: Partial<Record<RecordType, number>> = {};
  let deletedSinceCount = 0;
  let newEntryCount = 0;
  for (const page of manifest.recordPages) {
    const records = await readRecords(page);
    const { deletedSinceRecords, newRecords } = await database.read((session) =>
      compareWithStoredRecords(session, page.type, records),
    );
    counts[page.type] = (counts[page.type] ?? 0) + records.filter(isCounted).length;
    deletedSinceCount += deletedSinceRecords.length;
    if (page.type === 'dayEntry' || page.type === 'receipt') {
      newEntryCount += newRecords.length;
    }
    reportStep();
  }
  return {
    createdAt: manifest.createdAt,
    dayCount: counts.dayEntry ?? 0,
    receiptCount: counts.receipt ?? 0,
    archiveCount: counts.monthArchive ?? 0,
    deletedSinceCount,
    rateConflict: await database.read((session) =>
      findRateConflict(session, reader, newEntryCount),
    ),
  };
}

/** Verifies every record and file of the backup at `uri`, and the free space. It writes nothing. */
export function inspectBackup(
  context: ServiceContext,
  uri: string,
  options: ProgressOptions = {},
): Promise<BackupSummary> {
  return readBackupFile(context.adapters, uri, async (reader) => {
    const { recordPages, files } = reader.manifest;
    await assertSpaceForRestore(context.adapters.fileStorage, uri, files);
    const reportStep = createStepReporter(recordPages.length + files.length, options);
    const summary = await summarizeRecords(context, reader, reportStep);
    for (const file of files) {
      await reader.readFile(file);
      reportStep();
    }
    return summary;
  });
}

import { updateDeviceSetting } from '../../infrastructure/database/deviceSettings';
import { removeUploadedPath } from '../../infrastructure/database/repositories/syncRepository';
import type { ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import { createFileAtomically } from '../files/createFileAtomically';
import { deleteOrphanedFiles } from '../files/deleteOrphanedFiles';
import { discardFile } from '../files/discardFile';
import { readStoredFileSizes } from '../files/readStoredFileSizes';
import { PREFERENCES_SETTING } from '../preferences/preferences';
import { createStepReporter } from './createStepReporter';
import type { RateSource } from './findRateConflict';
import { mergeBackupRecords } from './mergeBackupRecords';
import { readBackupFile, type BackupReader } from './readBackupFile';

interface RestoreOptions extends ProgressOptions {
  /** Also restores the records that were deleted after the backup. */
  restoresDeletedRecords?: boolean;
  /** Resolves a `RateConflict`. Without it, rate periods merge like other records. */
  rateSource?: RateSource;
}

/** Stores the files before the rows, so that no row lacks its file. */
async function writeFilesAndRecords(
  context: ServiceContext,
  reader: BackupReader,
  { restoresDeletedRecords = false, rateSource, ...progressOptions }: RestoreOptions,
): Promise<void> {
  const { fileStorage } = context.adapters;
  const { files, recordPages } = reader.manifest;
  const paths = files.map((file) => file.path);
  const storedSizes = await readStoredFileSizes(fileStorage, paths);
  const missingFiles = files.filter((file) => !storedSizes.has(file.path));
  const reportStep = createStepReporter(missingFiles.length + recordPages.length, progressOptions);
  const writtenPaths: string[] = [];
  try {
    for (const file of missingFiles) {
      const bytes = await reader.readFile(file);
      await createFileAtomically(context.adapters, fileStorage.getDocumentUri(file.path), (uri) =>
        fileStorage.writeBytes(uri, bytes),
      );
      writtenPaths.push(file.path);
      reportStep();
    }
    await context.database.write(async (transaction) => {
      for (const path of writtenPaths) {
        await removeUploadedPath(transaction, path);
        transaction.changedTopics.add('file');
      }
      await mergeBackupRecords(transaction, reader, {
        restoresDeletedRecords,
        rateSource,
        reportStep,
      });
      await updateDeviceSetting(transaction, PREFERENCES_SETTING, { isOnboarded: true });
    });
  } catch (error) {
    for (const path of writtenPaths) {
      await discardFile(context.adapters, fileStorage.getDocumentUri(path));
    }
    throw error;
  }
}

/** Merges the backup at `uri` into this device and ends onboarding. A failure changes nothing. */
export async function restoreBackup(
  context: ServiceContext,
  uri: string,
  options: RestoreOptions = {},
): Promise<void> {
  const { database, adapters } = context;
  await database.storedFilesMutex.runExclusive(() =>
    readBackupFile(adapters, uri, (reader) => writeFilesAndRecords(context, reader, options)),
  );
  // The version of a record that lost the merge, on either side, can leave a file behind.
  await deleteOrphanedFiles(context).catch(adapters.crashReporter.captureError);
}

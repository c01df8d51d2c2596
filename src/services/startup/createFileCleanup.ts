import { STORED_FILE_DIRECTORIES } from '../../domain/records/storedFilePaths';
import { listReferencedPaths } from '../../infrastructure/database/repositories/fileRepository';
import type { BackgroundTask } from '../BackgroundTask';
import type { ServiceContext } from '../ServiceContext';
import { EXPORTS_DIRECTORY } from '../export/createFileAtomically';

/** Listing ten years of receipts would delay the first screen. */
const LAUNCH_DELAY_MS = 15_000;

/** Deletes the files that no record uses, which an interrupted import, archive or restore leaves. */
export function deleteOrphanedFiles({
  database,
  adapters: { fileStorage },
}: ServiceContext): Promise<void> {
  return database.storedFilesMutex.runExclusive(async () => {
    // Files are listed before rows, because sync downloads a file only after storing its row.
    const storedPaths: string[] = [];
    for (const directory of STORED_FILE_DIRECTORIES) {
      const fileNames = await fileStorage.listFileNames(fileStorage.getDocumentUri(directory));
      fileNames.forEach((fileName) => storedPaths.push(`${directory}/${fileName}`));
    }
    const referencedPaths = new Set(await database.read(listReferencedPaths));
    for (const path of storedPaths.filter((storedPath) => !referencedPaths.has(storedPath))) {
      await fileStorage.deleteFile(fileStorage.getDocumentUri(path));
    }
  });
}

/** Removes the exports of earlier runs at launch, and orphaned files shortly afterwards. */
export function createFileCleanup(context: ServiceContext): BackgroundTask {
  const { crashReporter, fileStorage } = context.adapters;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let exportsDeletion: Promise<void> | undefined;
  return {
    start() {
      // Only once: later, the directory can hold an export or a backup that is being written.
      exportsDeletion ??= fileStorage
        .deleteDirectory(fileStorage.getCacheUri(EXPORTS_DIRECTORY))
        .catch(crashReporter.captureError);
      timeout = setTimeout(
        () => deleteOrphanedFiles(context).catch(crashReporter.captureError),
        LAUNCH_DELAY_MS,
      );
    },
    async stop() {
      clearTimeout(timeout);
      await exportsDeletion;
      await context.database.storedFilesMutex.waitForUnlock();
    },
  };
}

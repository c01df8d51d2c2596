import type { BackgroundTask } from '../BackgroundTask';
import type { ServiceContext } from '../ServiceContext';
import { EXPORTS_DIRECTORY } from '../files/createTemporaryUri';
import { deleteOrphanedFiles } from '../files/deleteOrphanedFiles';

/** Listing ten years of receipts would delay the first screen. */
const LAUNCH_DELAY_MS = 15_000;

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

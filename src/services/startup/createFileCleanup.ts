import type { BackgroundTask } from '../BackgroundTask';
import type { ServiceContext } from '../ServiceContext';
import { EXPORTS_DIRECTORY } from '../files/createTemporaryUri';
import { deleteOrphanedFiles } from '../files/deleteOrphanedFiles';

/** Removes the exports of earlier runs at launch, and orphaned files when the user first leaves. */
export function createFileCleanup(context: ServiceContext): BackgroundTask {
  const { crashReporter, fileStorage, lifecycle } = context.adapters;
  let removeListener: (() => void) | undefined;
  let exportsDeletion: Promise<void> | undefined;
  return {
    start() {
      // Only once: later, the directory can hold an export or a backup that is being written.
      exportsDeletion ??= fileStorage
        .deleteDirectory(fileStorage.getCacheUri(EXPORTS_DIRECTORY))
        .catch(crashReporter.captureError);
      // In the foreground, listing ten years of receipts would delay a tap.
      removeListener = lifecycle.addListener('background', () => {
        removeListener?.();
        deleteOrphanedFiles(context).catch(crashReporter.captureError);
      });
    },
    async stop() {
      removeListener?.();
      await exportsDeletion;
      await context.database.storedFilesMutex.waitForUnlock();
    },
  };
}

import type { ProgressOptions } from '../../Progress';
import { downloadFile } from './fileTransfer';
import type { SyncConnection } from './openSyncConnection';

interface DownloadOptions extends Pick<ProgressOptions, 'onProgress'> {
  /** Checked before each file. */
  shouldStop?: () => boolean;
}

/** Returns whether it reached the end of `paths`. */
export async function downloadFiles(
  connection: SyncConnection,
  paths: string[],
  { onProgress, shouldStop }: DownloadOptions,
): Promise<boolean> {
  for (const [index, path] of paths.entries()) {
    if (shouldStop?.()) {
      return false;
    }
    onProgress?.({ completedCount: index, totalCount: paths.length });
    await downloadFile(connection, path);
  }
  return true;
}

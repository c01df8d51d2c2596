import { STORED_FILE_PATH } from '../../domain/records/storedFilePaths';
import { SyncError } from '../../domain/sync/SyncError';
import { throwIfCancelled, type ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import { readStoredFileSizes } from '../files/readStoredFileSizes';
import { downloadFiles } from './engine/downloadFiles';
import { openSyncConnection } from './engine/openSyncConnection';
import { loadSyncState } from './syncState';

async function filterMissingPaths(context: ServiceContext, paths: string[]): Promise<string[]> {
  const { fileStorage } = context.adapters;
  const validPaths = [...new Set(paths)].filter((path) => STORED_FILE_PATH.test(path));
  const storedSizes = await readStoredFileSizes(fileStorage, validPaths);
  return validPaths.filter((path) => !storedSizes.has(path));
}

/**
 * Downloads those of `paths` that this device lacks. Does nothing with sync off, and leaves a file
 * missing when the server lacks it or is unreachable.
 */
export async function downloadMissingFiles(
  context: ServiceContext,
  paths: string[],
  { onProgress, signal }: ProgressOptions = {},
): Promise<void> {
  const { isEnabled } = await loadSyncState(context);
  const missingPaths = isEnabled ? await filterMissingPaths(context, paths) : [];
  if (missingPaths.length === 0) {
    return;
  }
  try {
    const connection = await openSyncConnection(context, signal);
    // Detects an unresponsive server within the short timeout, not that of a download.
    await connection.client.fetchAccountId();
    await downloadFiles(connection, missingPaths, { onProgress });
  } catch (error) {
    throwIfCancelled(signal);
    if (!(error instanceof SyncError)) {
      throw error;
    }
  }
}

import type { SyncProgress, SyncStatus } from '../../../domain/sync/SyncStatus';
import type { ServiceContext } from '../../ServiceContext';
import { saveSyncState } from '../syncState';
import { deleteUnreferencedMedia } from './deleteUnreferencedMedia';
import { downloadFiles } from './downloadFiles';
import { uploadFile } from './fileTransfer';
import { listPendingTransfers } from './listPendingTransfers';
import { openSyncConnection } from './openSyncConnection';
import { prepareAccount } from './prepareAccount';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

interface RunOptions {
  signal: AbortSignal;
  onProgress: (progress: SyncProgress) => void;
  /** A queued run takes over the downloads, so that an edit does not wait for all of them. */
  hasQueuedRun: () => boolean;
}

/** Synchronises records and files once, and returns the resulting status. */
export async function runSync(
  context: ServiceContext,
  { signal, onProgress, hasQueuedRun }: RunOptions,
): Promise<SyncStatus> {
  const connection = await openSyncConnection(context, signal);
  await prepareAccount(connection);
  let pull = await pullRecords(connection);
  if (!pull.hasUnreadableRecord) {
    // Precedes the push, so that an account over its quota can still free space.
    await deleteUnreferencedMedia(connection);
  }
  const push = await pushRecords(connection, (counts) => onProgress({ step: 'push', ...counts }));
  if (push.pushedCount > 0) {
    // The server may have kept another device's version of a pushed record.
    pull = await pullRecords(connection);
  }

  const { dirtyPaths, missingPaths } = await listPendingTransfers(connection);
  for (const path of dirtyPaths) {
    await uploadFile(connection, path);
  }
  const isFinished = await downloadFiles(connection, missingPaths, {
    onProgress: (counts) => onProgress({ step: 'download', ...counts }),
    shouldStop: hasQueuedRun,
  });

  if (!isFinished) {
    return { state: 'syncing', progress: null };
  }
  if (push.hasOversizedRecord) {
    return { state: 'paused', reason: 'recordTooLarge' };
  }
  if (pull.hasUnreadableRecord) {
    return { state: 'paused', reason: 'recordUnreadable' };
  }
  const lastSyncAt = context.adapters.clock.getCurrentTime();
  await saveSyncState(context, { lastSyncAt });
  return { state: 'upToDate', lastSyncAt };
}

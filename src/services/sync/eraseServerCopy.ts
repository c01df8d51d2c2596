import { SyncError } from '../../domain/sync/SyncError';
import { throwIfCancelled, type ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import type { SyncContext } from './SyncScheduler';
import { downloadFiles } from './engine/downloadFiles';
import { listPendingTransfers } from './engine/listPendingTransfers';
import { openSyncConnection } from './engine/openSyncConnection';
import { prepareAccount } from './engine/prepareAccount';
import { pullRecords } from './engine/pullRecords';
import { localizeSyncError } from './localizeSyncError';
import { deleteSyncKey } from './syncKeyStorage';
import { saveSyncState } from './syncState';

/** Another device, or an attempt whose response was lost, may have erased the account already. */
function throwUnlessErased(error: unknown): void {
  if (!(error instanceof SyncError && error.reason === 'erased')) {
    throw localizeSyncError(error);
  }
}

async function downloadServerCopy(
  context: ServiceContext,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  try {
    const connection = await openSyncConnection(context, signal);
    await prepareAccount(connection);
    await pullRecords(connection);
    const { missingPaths } = await listPendingTransfers(connection);
    await downloadFiles(connection, missingPaths, { onProgress });
  } catch (error) {
    throwIfCancelled(signal);
    throwUnlessErased(error);
  }
}

/** Erases the server copy without downloading it or changing this device. Stop the scheduler first. */
export async function eraseServerAccount(context: ServiceContext): Promise<void> {
  try {
    const { client } = await openSyncConnection(context);
    await client.eraseAccount();
  } catch (error) {
    throwUnlessErased(error);
  }
}

/**
 * Downloads what this device lacks, erases the server copy, turns sync off and deletes the key, so
 * that sync next starts with a new one. Erases nothing when a download fails.
 */
export function eraseServerCopy(
  context: SyncContext,
  options: ProgressOptions = {},
): Promise<void> {
  return context.syncScheduler.runExclusive(async () => {
    await downloadServerCopy(context, options);
    throwIfCancelled(options.signal);
    await eraseServerAccount(context);
    await saveSyncState(context, { isEnabled: false, lastSyncAt: null });
    await deleteSyncKey(context);
  });
}

import type { PairingDetails } from '../../domain/sync/pairingPayload';
import { formatRecoveryCode } from '../../domain/sync/recoveryCode';
import type { ServiceContext } from '../ServiceContext';
import type { SyncContext } from './SyncScheduler';
import { requireServerUrl } from './requireServerUrl';
import { loadSyncKey, saveNewSyncKey } from './syncKeyStorage';
import { loadSyncState, saveSyncState, type SyncState } from './syncState';

export interface SyncSettings extends Pick<SyncState, 'isEnabled' | 'serverUrl' | 'lastSyncAt'> {
  /** Whether this device has a key and an address, with sync on or off. */
  canEraseServerCopy: boolean;
}

/** Returns `null` when this device has no key or no address. */
export async function loadPairingDetails(context: ServiceContext): Promise<PairingDetails | null> {
  const { serverUrl } = await loadSyncState(context);
  const syncKey = await loadSyncKey(context);
  return syncKey && serverUrl ? { serverUrl, recoveryCode: formatRecoveryCode(syncKey) } : null;
}

export async function loadSyncSettings(context: ServiceContext): Promise<SyncSettings> {
  const { isEnabled, serverUrl, lastSyncAt } = await loadSyncState(context);
  const canEraseServerCopy = (await loadPairingDetails(context)) !== null;
  return { isEnabled, serverUrl, lastSyncAt, canEraseServerCopy };
}

/**
 * Turns sync on at `serverUrlText`, by default the current address. An existing key is kept, also
 * one that iOS preserved through a reinstallation, so that its data comes back.
 */
export async function enableSync(context: SyncContext, serverUrlText?: string): Promise<void> {
  const state = await loadSyncState(context);
  const serverUrl = requireServerUrl(context, serverUrlText ?? state.serverUrl);
  await context.syncScheduler.runExclusive(async () => {
    if (!(await loadSyncKey(context))) {
      await saveNewSyncKey(context);
    }
    await saveSyncState(context, { isEnabled: true, serverUrl, accountId: null });
  });
}

/** Keeps the key and the server copy. */
export function disableSync(context: SyncContext): Promise<void> {
  return context.syncScheduler.runExclusive(() => saveSyncState(context, { isEnabled: false }));
}

export async function changeServerUrl(context: SyncContext, serverUrlText: string): Promise<void> {
  const serverUrl = requireServerUrl(context, serverUrlText);
  await context.syncScheduler.runExclusive(() => saveSyncState(context, { serverUrl }));
}

/** Ends a pause for the reason `erased` or `keyMissing` by uploading to a new account. */
export function restartSyncWithNewKey(context: SyncContext): Promise<void> {
  return context.syncScheduler.runExclusive(() => saveNewSyncKey(context));
}

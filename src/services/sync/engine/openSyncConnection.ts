import { createSyncClient, type SyncClient } from '../../../api/createSyncClient';
import { SyncError } from '../../../domain/sync/SyncError';
import { deriveKeys } from '../../../domain/sync/syncKeys';
import type { Cipher } from '../../../infrastructure/device/cryptography/Cryptography';
import type { ServiceContext } from '../../ServiceContext';
import { loadSyncKey } from '../syncKeyStorage';
import { loadSyncState } from '../syncState';

/** A service context with the server and the keys of this device's account. */
export interface SyncConnection extends ServiceContext {
  client: SyncClient;
  cipher: Cipher;
  idKey: Uint8Array;
}

/** Sends no request. `signal` aborts every later request of the connection. */
export async function openSyncConnection(
  context: ServiceContext,
  signal?: AbortSignal,
): Promise<SyncConnection> {
  const syncKey = await loadSyncKey(context);
  if (!syncKey) {
    // Android restores the database from a backup without the key.
    throw new SyncError('keyMissing');
  }
  const { serverUrl } = await loadSyncState(context);
  const { token, encryptionKey, idKey } = deriveKeys(syncKey);
  return {
    ...context,
    client: createSyncClient(serverUrl, token, signal),
    cipher: await context.adapters.cryptography.createCipher(encryptionKey),
    idKey,
  };
}

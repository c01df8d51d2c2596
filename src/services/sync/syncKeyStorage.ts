import { hex } from '@scure/base';
import { SYNC_KEY_BYTE_COUNT } from '../../domain/sync/syncKeys';
import type { ServiceContext } from '../ServiceContext';

const STORAGE_KEY = 'syncKey';

export async function loadSyncKey({ adapters }: ServiceContext): Promise<Uint8Array | null> {
  const encodedKey = await adapters.secureStorage.getItem(STORAGE_KEY);
  return encodedKey === null ? null : hex.decode(encodedKey);
}

export function saveSyncKey({ adapters }: ServiceContext, syncKey: Uint8Array): Promise<void> {
  return adapters.secureStorage.setItem(STORAGE_KEY, hex.encode(syncKey));
}

export function saveNewSyncKey(context: ServiceContext): Promise<void> {
  return saveSyncKey(context, context.adapters.cryptography.getRandomBytes(SYNC_KEY_BYTE_COUNT));
}

export function deleteSyncKey({ adapters }: ServiceContext): Promise<void> {
  return adapters.secureStorage.deleteItem(STORAGE_KEY);
}

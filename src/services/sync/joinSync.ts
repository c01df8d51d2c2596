import isDeepEqual from 'fast-deep-equal';
import { createSyncClient } from '../../api/createSyncClient';
import type { PairingDetails } from '../../domain/sync/pairingPayload';
import { parseRecoveryCode } from '../../domain/sync/recoveryCode';
import { deriveKeys } from '../../domain/sync/syncKeys';
import { listReferencedPaths } from '../../infrastructure/database/repositories/fileRepository';
import { LocalizedError } from '../LocalizedError';
import type { SyncContext } from './SyncScheduler';
import { backdateNewPhoneRates } from './backdateNewPhoneRates';
import { downloadMissingFiles } from './downloadMissingFiles';
import { localizeSyncError } from './localizeSyncError';
import { requireServerUrl } from './requireServerUrl';
import { loadSyncKey, saveSyncKey } from './syncKeyStorage';
import { saveSyncState } from './syncState';

function requireSyncKey(recoveryCode: string): Uint8Array {
  const result = parseRecoveryCode(recoveryCode);
  if ('errorCode' in result) {
    throw new LocalizedError(`sync.recoveryCodeErrors.${result.errorCode}`);
  }
  return result.syncKey;
}

async function assertAccountExists(serverUrl: string, syncKey: Uint8Array): Promise<void> {
  const accountId = await createSyncClient(serverUrl, deriveKeys(syncKey).token)
    .fetchAccountId()
    .catch((error: unknown) => Promise.reject(localizeSyncError(error)));
  if (accountId === null) {
    throw new LocalizedError('sync.recoveryCodeErrors.unknown');
  }
}

/**
 * Turns sync on for an existing account, from typed or scanned details. Resolves once the server
 * has confirmed the account; its data then merges with this device's in the background.
 */
export async function joinSync(context: SyncContext, details: PairingDetails): Promise<void> {
  const serverUrl = requireServerUrl(context, details.serverUrl);
  const syncKey = requireSyncKey(details.recoveryCode);
  await assertAccountExists(serverUrl, syncKey);
  await context.syncScheduler.runExclusive(async () => {
    if (!isDeepEqual(syncKey, await loadSyncKey(context))) {
      // The previous account's files are unreachable once its key is replaced.
      await downloadMissingFiles(context, await context.database.read(listReferencedPaths));
      await context.database.write(backdateNewPhoneRates);
      await saveSyncKey(context, syncKey);
    }
    await saveSyncState(context, { isEnabled: true, serverUrl, accountId: null, lastSyncAt: null });
  });
}

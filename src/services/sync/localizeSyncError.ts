import { SyncError } from '../../domain/sync/SyncError';
import { LocalizedError } from '../LocalizedError';

/** Turns a `SyncError` into the message for its reason, and returns any other error unchanged. */
export function localizeSyncError(error: unknown): unknown {
  return error instanceof SyncError ? new LocalizedError(`sync.reasons.${error.reason}`) : error;
}

/** The text for each reason is `sync.reasons.<reason>`. */
export type SyncPauseReason =
  | 'network'
  | 'timeout'
  | 'refused'
  | 'erased'
  | 'serverError'
  | 'rateLimited'
  | 'quotaExceeded'
  | 'requestTooLarge'
  | 'invalidResponse'
  | 'updateRequired'
  | 'keyMissing'
  | 'recordTooLarge'
  | 'recordUnreadable'
  | 'storageFull'
  | 'unexpected';

export interface SyncProgress {
  /** `push` counts records, each with its files; `download` counts files. */
  step: 'push' | 'download';
  completedCount: number;
  totalCount: number;
}

/** `lastSyncAt` is in milliseconds since the epoch. `progress` is `null` until a total is known. */
export type SyncStatus =
  | { state: 'off' }
  | { state: 'syncing'; progress: SyncProgress | null }
  | { state: 'upToDate'; lastSyncAt: number }
  | { state: 'paused'; reason: SyncPauseReason };

/** Returns whether sync can resume only by joining again or by starting a new server copy. */
export function needsNewKey(status: SyncStatus): boolean {
  return status.state === 'paused' && ['erased', 'keyMissing'].includes(status.reason);
}

import type { SyncPauseReason } from './SyncStatus';

/** An expected failure that pauses sync and leaves the local data unchanged. */
export class SyncError extends Error {
  readonly reason: SyncPauseReason;

  constructor(reason: SyncPauseReason) {
    super(`Sync failed with reason "${reason}"`);
    this.reason = reason;
  }
}

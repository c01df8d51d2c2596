import type { SyncStatus } from '../../domain/sync/SyncStatus';
import type { BackgroundTask } from '../BackgroundTask';
import type { ServiceContext } from '../ServiceContext';

export interface SyncScheduler extends BackgroundTask {
  /** Resolves after a run that began after the call. Never rejects: a failure sets the status. */
  requestSync(): Promise<void>;
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  /** Returns a function that removes `listener`. */
  addStatusListener(listener: () => void): () => void;
  /** Cancels the current run, runs `operation` while there is none, and then requests another. */
  runExclusive(operation: () => Promise<void>): Promise<void>;
}

/** The first parameter of the services that change the key, the address or the switch. */
export interface SyncContext extends ServiceContext {
  syncScheduler: SyncScheduler;
}

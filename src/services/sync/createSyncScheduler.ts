import { Mutex } from 'async-mutex';
import isDeepEqual from 'fast-deep-equal';
import { SyncError } from '../../domain/sync/SyncError';
import type { SyncPauseReason, SyncStatus } from '../../domain/sync/SyncStatus';
import type { ServiceContext } from '../ServiceContext';
import { toLocalizedError } from '../toLocalizedError';
import type { SyncScheduler } from './SyncScheduler';
import { addSyncTriggers } from './addSyncTriggers';
import { runSync } from './engine/runSync';
import { loadSyncState } from './syncState';

function getPauseReason({ adapters }: ServiceContext, error: unknown): SyncPauseReason {
  if (error instanceof SyncError) {
    return error.reason;
  }
  const { messageKey } = toLocalizedError(error, adapters.crashReporter);
  return messageKey === 'common.errors.storageFull' ? 'storageFull' : 'unexpected';
}

export function createSyncScheduler(context: ServiceContext): SyncScheduler {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let status: SyncStatus = { state: 'off' };
  let abortController = new AbortController();
  let queuedRun: Promise<void> | null = null;
  /** `null` while the scheduler is stopped. */
  let removeTriggers: (() => void) | null = null;

  function setStatus(nextStatus: SyncStatus): void {
    if (!isDeepEqual(status, nextStatus)) {
      status = nextStatus;
      listeners.forEach((listener) => listener());
    }
  }

  async function resetStatus(): Promise<void> {
    const { isEnabled } = await loadSyncState(context);
    setStatus(isEnabled ? { state: 'syncing', progress: null } : { state: 'off' });
  }

  async function executeQueuedRun(signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
      return;
    }
    queuedRun = null;
    try {
      await resetStatus();
      if (status.state === 'off') {
        return;
      }
      const finalStatus = await runSync(context, {
        signal,
        onProgress: (progress) => setStatus({ state: 'syncing', progress }),
        hasQueuedRun: () => queuedRun !== null,
      });
      setStatus(finalStatus);
    } catch (error) {
      if (!signal.aborted) {
        setStatus({ state: 'paused', reason: getPauseReason(context, error) });
      }
    }
  }

  async function requestSync(): Promise<void> {
    if (removeTriggers) {
      const { signal } = abortController;
      queuedRun ??= mutex.runExclusive(() => executeQueuedRun(signal));
      await queuedRun;
    }
  }

  function cancelRuns(): void {
    abortController.abort();
    abortController = new AbortController();
    queuedRun = null;
  }

  const syncScheduler: SyncScheduler = {
    requestSync,

    getStatus: () => status,

    addStatusListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async runExclusive(operation) {
      cancelRuns();
      try {
        await mutex.runExclusive(() => operation().then(resetStatus));
      } finally {
        void requestSync();
      }
    },

    start() {
      removeTriggers ??= addSyncTriggers({ ...context, syncScheduler });
      void requestSync();
    },

    async stop() {
      removeTriggers?.();
      removeTriggers = null;
      cancelRuns();
      await mutex.runExclusive(() => setStatus({ state: 'off' }));
    },
  };
  return syncScheduler;
}

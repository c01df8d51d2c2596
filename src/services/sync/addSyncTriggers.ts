import { RECORD_TABLES } from '../../infrastructure/database/recordTables';
import { countPushableRecords } from '../../infrastructure/database/repositories/syncRepository';
import type { SyncContext } from './SyncScheduler';

const CHANGE_DELAY_MS = 2_000;

/** Requests a sync on foreground and after a local change. Returns a function that stops this. */
export function addSyncTriggers({ adapters, database, syncScheduler }: SyncContext): () => void {
  let changeTimer: ReturnType<typeof setTimeout> | undefined;

  // Pulled records also notify the change listener, but they are not dirty.
  async function pushLocalChanges(): Promise<void> {
    clearTimeout(changeTimer);
    try {
      if (isSyncEnabled() && (await database.read(countPushableRecords)) > 0) {
        await syncScheduler.requestSync();
      }
    } catch (error) {
      adapters.crashReporter.captureError(error);
    }
  }

  function isSyncEnabled(): boolean {
    return syncScheduler.getStatus().state !== 'off';
  }

  const removeCallbacks = [
    adapters.lifecycle.addListener('foreground', () => void syncScheduler.requestSync()),
    // Timers do not run in the background.
    adapters.lifecycle.addListener('background', () => void pushLocalChanges()),
    database.addChangeListener((topics) => {
      if (isSyncEnabled() && topics.some((topic) => topic in RECORD_TABLES)) {
        clearTimeout(changeTimer);
        changeTimer = setTimeout(pushLocalChanges, CHANGE_DELAY_MS);
      }
    }),
  ];

  return () => {
    clearTimeout(changeTimer);
    removeCallbacks.forEach((removeListener) => removeListener());
  };
}

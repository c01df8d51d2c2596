import type { BackgroundTask } from './BackgroundTask';
import type { ServiceContext } from './ServiceContext';
import { createRecognitionQueue } from './receipts/createRecognitionQueue';
import { createReminderScheduler } from './reminders/createReminderScheduler';
import { createFileCleanup } from './startup/createFileCleanup';
import type { SyncScheduler } from './sync/SyncScheduler';
import { createSyncScheduler } from './sync/createSyncScheduler';
import { createWatchLink } from './watch/createWatchLink';

/** The service context of a running app, with its long-lived tasks. */
export interface AppServices extends ServiceContext {
  syncScheduler: SyncScheduler;
  backgroundTasks: BackgroundTask[];
}

export function createAppServices(context: ServiceContext): AppServices {
  const syncScheduler = createSyncScheduler(context);
  const backgroundTasks = [
    createRecognitionQueue(context),
    syncScheduler,
    createWatchLink(context),
    createReminderScheduler(context),
    createFileCleanup(context),
  ];
  return { ...context, syncScheduler, backgroundTasks };
}

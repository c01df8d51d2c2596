import isDeepEqual from 'fast-deep-equal';
import type { ChangeTopic } from '../../infrastructure/database/Database';
import type { BackgroundTask } from '../BackgroundTask';
import type { ServiceContext } from '../ServiceContext';
import { createSerialRunner } from '../createSerialRunner';
import { loadLocalization } from '../preferences/preferences';
import { buildNotifications } from './buildNotifications';

const SCHEDULE_TOPICS: ChangeTopic[] = ['dayEntry', 'monthArchive', 'deviceSetting'];

/** Keeps the scheduled notifications in line with the days, settings, language and time zone. */
export function createReminderScheduler(context: ServiceContext): BackgroundTask {
  const { crashReporter, lifecycle, notifications, permissions } = context.adapters;
  let cleanupFunctions: (() => void)[] = [];
  let currentSchedule: unknown;

  async function updateSchedule(): Promise<void> {
    const localization = await loadLocalization(context);
    const isPermitted = (await permissions.getStatus('notifications')) === 'granted';
    const schedule = isPermitted ? await buildNotifications(context, localization) : [];
    if (!isDeepEqual(schedule, currentSchedule)) {
      await notifications.replaceSchedule(schedule, localization.t('reminders.title'));
      currentSchedule = schedule;
    }
  }

  const { requestRun, waitUntilIdle } = createSerialRunner(
    updateSchedule,
    crashReporter.captureError,
  );

  return {
    start() {
      cleanupFunctions = [
        // The time zone and the permission change while the app is in the background.
        lifecycle.addListener('foreground', requestRun),
        context.database.addChangeListener((topics) => {
          if (topics.some((topic) => SCHEDULE_TOPICS.includes(topic))) {
            requestRun();
          }
        }),
      ];
      requestRun();
    },

    stop() {
      cleanupFunctions.forEach((runCleanup) => runCleanup());
      return waitUntilIdle();
    },
  };
}

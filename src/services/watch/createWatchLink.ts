import { toIsoDate, type IsoDate } from '../../domain/calendar/IsoDate';
import type { ChangeTopic } from '../../infrastructure/database/Database';
import type { BackgroundTask } from '../BackgroundTask';
import type { ServiceContext } from '../ServiceContext';
import { createSerialRunner } from '../createSerialRunner';
import { loadWatchState } from './loadWatchState';
import { processWatchCommands } from './processWatchCommands';

/** Polling also detects a change of the time zone, which a timer set for midnight misses. */
const DATE_POLL_INTERVAL_MS = 60_000;

const STATE_TOPICS: ChangeTopic[] = [
  'category',
  'dayEntry',
  'dayType',
  'deviceSetting',
  'monthArchive',
  'place',
  'shortcut',
];

/** Applies the watch's commands and keeps the state that it displays current. */
export function createWatchLink(context: ServiceContext): BackgroundTask {
  const { clock, crashReporter, lifecycle, watchBridge } = context.adapters;
  let cleanupFunctions: (() => void)[] = [];
  let sentDate: IsoDate | undefined;

  async function sendState(): Promise<void> {
    const state = await loadWatchState(context);
    await watchBridge.sendState(JSON.stringify(state));
    sentDate = state.days[0]?.date;
  }

  async function runUpdate(): Promise<void> {
    await processWatchCommands(context).catch(crashReporter.captureError);
    await sendState();
  }

  const { requestRun, waitUntilIdle } = createSerialRunner(runUpdate, crashReporter.captureError);

  function handleDatabaseChange(topics: ChangeTopic[]): void {
    if (topics.some((topic) => STATE_TOPICS.includes(topic))) {
      requestRun();
    }
  }

  function checkDate(): void {
    if (toIsoDate(clock.getCurrentTime()) !== sentDate) {
      requestRun();
    }
  }

  return {
    start() {
      const dateInterval = setInterval(checkDate, DATE_POLL_INTERVAL_MS);
      cleanupFunctions.push(
        () => clearInterval(dateInterval),
        context.database.addChangeListener(handleDatabaseChange),
        lifecycle.addListener('foreground', requestRun),
        watchBridge.addCommandListener(requestRun),
      );
      requestRun();
    },

    stop() {
      cleanupFunctions.forEach((runCleanup) => runCleanup());
      cleanupFunctions = [];
      return waitUntilIdle();
    },
  };
}

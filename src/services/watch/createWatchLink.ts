import { toIsoDate, type IsoDate } from '../../domain/calendar/IsoDate';
import type { ChangeTopic } from '../../infrastructure/database/Database';
import type { BackgroundTask } from '../BackgroundTask';
import type { ServiceContext } from '../ServiceContext';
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
  let latestUpdate = Promise.resolve();
  let isUpdateQueued = false;
  let sentDate: IsoDate | undefined;

  async function sendState(): Promise<void> {
    const state = await loadWatchState(context);
    await watchBridge.sendState(JSON.stringify(state));
    sentDate = state.days[0]?.date;
  }

  async function runUpdate(): Promise<void> {
    isUpdateQueued = false;
    await processWatchCommands(context).catch(crashReporter.captureError);
    await sendState().catch(crashReporter.captureError);
  }

  /** Updates run one at a time, and all requests made during one share the next. */
  function requestUpdate(): void {
    if (!isUpdateQueued) {
      isUpdateQueued = true;
      latestUpdate = latestUpdate.then(runUpdate);
    }
  }

  function handleDatabaseChange(topics: ChangeTopic[]): void {
    if (topics.some((topic) => STATE_TOPICS.includes(topic))) {
      requestUpdate();
    }
  }

  function checkDate(): void {
    if (toIsoDate(clock.getCurrentTime()) !== sentDate) {
      requestUpdate();
    }
  }

  return {
    start() {
      const dateInterval = setInterval(checkDate, DATE_POLL_INTERVAL_MS);
      cleanupFunctions.push(
        () => clearInterval(dateInterval),
        context.database.addChangeListener(handleDatabaseChange),
        lifecycle.addListener('foreground', requestUpdate),
        watchBridge.addCommandListener(requestUpdate),
      );
      requestUpdate();
    },

    stop() {
      cleanupFunctions.forEach((runCleanup) => runCleanup());
      cleanupFunctions = [];
      return latestUpdate;
    },
  };
}

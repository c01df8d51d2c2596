import type {
  QueuedWatchMessage,
  WatchBridge,
} from '../../src/infrastructure/device/watchBridge/WatchBridge';
import { createEventSource } from './createEventSource';

export interface FakeWatchBridge extends WatchBridge {
  /** The last state sent, or `null` while the watch waits for one. */
  stateJson: string | null;
  /** Delivers a command from the watch. */
  queueCommand(message: QueuedWatchMessage): void;
  addStateListener(listener: () => void): () => void;
}

export function createFakeWatchBridge(): FakeWatchBridge {
  const commandArrivals = createEventSource();
  const stateChanges = createEventSource();
  let queue: QueuedWatchMessage[] = [];

  function replaceState(stateJson: string | null): void {
    watchBridge.stateJson = stateJson;
    stateChanges.emitEvent();
  }

  const watchBridge: FakeWatchBridge = {
    stateJson: null,
    sendState: async (stateJson) => replaceState(stateJson),
    getQueuedCommands: async () => [...queue],
    async acknowledgeCommand(id) {
      queue = queue.filter((message) => message.id !== id);
    },
    addCommandListener: commandArrivals.addListener,
    async clearData() {
      queue = [];
      replaceState(null);
    },
    queueCommand(message) {
      queue.push(message);
      commandArrivals.emitEvent();
    },
    addStateListener: stateChanges.addListener,
  };
  return watchBridge;
}

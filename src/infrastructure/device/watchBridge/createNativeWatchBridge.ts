import { requireOptionalNativeModule } from 'expo';
import type { QueuedWatchMessage, WatchBridge } from './WatchBridge';

/** Defined in modules/watch-bridge/ios/WatchBridgeModule.swift. */
interface WatchBridgeModule {
  sendState(stateJson: string): Promise<void>;
  getQueuedCommands(): Promise<QueuedWatchMessage[]>;
  acknowledgeCommand(id: string): Promise<void>;
  clearData(): Promise<void>;
  addListener(eventName: 'onCommandQueued', listener: () => void): { remove(): void };
}

export function createNativeWatchBridge(): WatchBridge {
  // The module is linked on iOS only.
  const nativeModule = requireOptionalNativeModule<WatchBridgeModule>('WatchBridge');

  return {
    sendState: async (stateJson) => nativeModule?.sendState(stateJson),
    getQueuedCommands: async () => nativeModule?.getQueuedCommands() ?? [],
    acknowledgeCommand: async (id) => nativeModule?.acknowledgeCommand(id),
    clearData: async () => nativeModule?.clearData(),
    addCommandListener(listener) {
      const subscription = nativeModule?.addListener('onCommandQueued', listener);
      return () => subscription?.remove();
    },
  };
}

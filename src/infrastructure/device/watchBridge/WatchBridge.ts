export interface QueuedWatchMessage {
  id: string;
  json: string;
}

/** Without a paired watch, and on Android, the queue is empty and sending does nothing. */
export interface WatchBridge {
  /** Replaces the state that the watch displays. */
  sendState(stateJson: string): Promise<void>;
  /** Returns the commands that are not yet acknowledged, in arrival order. */
  getQueuedCommands(): Promise<QueuedWatchMessage[]>;
  acknowledgeCommand(id: string): Promise<void>;
  /** Calls `listener` after a command is queued. Returns a function that removes it. */
  addCommandListener(listener: () => void): () => void;
  /** Empties the command queue and returns the watch to its waiting state. */
  clearData(): Promise<void>;
}

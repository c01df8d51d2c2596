/** Work that runs without a screen, in reaction to database changes or device events. */
export interface BackgroundTask {
  /** May be called again after `stop`. */
  start(): void;
  /** Resolves once the task can no longer write. */
  stop(): Promise<void>;
}

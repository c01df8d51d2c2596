export interface CrashReporter {
  /** Reports an unexpected error without its message. Never throws. */
  captureError(error: unknown): void;
}

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** The last parameter of a long-running service. */
export interface ProgressOptions {
  onProgress?: (progress: Progress) => void;
  signal?: AbortSignal;
}

/** Signals that the user cancelled. No message is shown for it. */
export class CancellationError extends Error {}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancellationError('signal is aborted');
  }
}

import { throwIfCancelled, type ProgressOptions } from '../Progress';

/** Returns a function to call after each step. It reports progress, or throws once cancelled. */
export function createStepReporter(
  totalCount: number,
  { onProgress, signal }: ProgressOptions,
): () => void {
  let completedCount = 0;
  return () => {
    throwIfCancelled(signal);
    completedCount += 1;
    onProgress?.({ completedCount, totalCount });
  };
}

import { useState } from 'react';
import type { Progress, ProgressOptions } from '../services/Progress';

export interface RunningOperation {
  /** `null` until the service first reports. */
  progress: Progress | null;
  onCancel: () => void;
}

interface ProgressTracker {
  /** The props for `ProgressDialog`, or `null` while nothing runs. */
  runningOperation: RunningOperation | null;
  trackProgress<Result>(operation: (options: ProgressOptions) => Promise<Result>): Promise<Result>;
}

export function useProgress(): ProgressTracker {
  const [runningOperation, setRunningOperation] = useState<RunningOperation | null>(null);
  return {
    runningOperation,
    async trackProgress(operation) {
      const controller = new AbortController();
      const onCancel = (): void => controller.abort();
      setRunningOperation({ progress: null, onCancel });
      try {
        return await operation({
          signal: controller.signal,
          onProgress: (progress) => setRunningOperation({ progress, onCancel }),
        });
      } finally {
        setRunningOperation(null);
      }
    },
  };
}

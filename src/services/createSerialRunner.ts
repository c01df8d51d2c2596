interface SerialRunner {
  /** Runs take place one at a time, and all requests made during one share the next. */
  requestRun(): void;
  waitUntilIdle(): Promise<void>;
}

export function createSerialRunner(
  operation: () => Promise<void>,
  onError: (error: unknown) => void,
): SerialRunner {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return operation().catch(onError);
  }

  return {
    requestRun() {
      if (!isRunQueued) {
        isRunQueued = true;
        latestRun = latestRun.then(startRun);
      }
    },
    waitUntilIdle: () => latestRun,
  };
}

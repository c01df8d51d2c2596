import type { FakeAdapters } from './adapters/createFakeAdapters';

const FILE_METHODS = ['getFileSize', 'readBytes', 'writeBytes', 'moveFile'];
const CONNECTION_METHODS = ['executeScript', 'executeQuery'];

/** Intercepts the file operations of `adapters`, and the statements of connections opened later. */
export function createFaultInjector({ fileStorage, sqlite }: FakeAdapters) {
  let remainingStepCount = Infinity;

  function interceptMethods(target, methodNames: string[]) {
    for (const methodName of methodNames) {
      const originalMethod = target[methodName];
      target[methodName] = (...methodArguments) => {
        remainingStepCount -= 1;
        return remainingStepCount === 0
          ? Promise.reject(new Error(`injected failure in ${methodName}`))
          : originalMethod(...methodArguments);
      };
    }
    return target;
  }

  interceptMethods(fileStorage, FILE_METHODS);
  for (const [methodName, openConnection] of Object.entries(sqlite)) {
    sqlite[methodName] = async (uri) =>
      interceptMethods(await openConnection(uri), CONNECTION_METHODS);
  }

  return {
    /**
     * Runs `operation` with its first storage step failing, then its second, until it succeeds.
     * Calls `checkState` after each failure, and returns the number of failures.
     */
    async failEachStep(operation: () => Promise<unknown>, checkState: () => Promise<void>) {
      for (let failureCount = 0; ; failureCount += 1) {
        remainingStepCount = failureCount + 1;
        const [{ status }] = await Promise.allSettled([operation()]);
        const hasInjectedFailure = remainingStepCount <= 0;
        remainingStepCount = Infinity;
        if (status === 'fulfilled') {
          return failureCount;
        }
        expect(hasInjectedFailure).toBe(true);
        await checkState();
      }
    },
  };
}

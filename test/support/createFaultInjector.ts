import type { FakeAdapters } from './adapters/createFakeAdapters';

/** `deleteFile` is absent because its failure is reported and does not fail an operation. */
const FILE_METHODS = [
  'getFileSize',
  'getFreeByteCount',
  'listFileNames',
  'readBytes',
  'writeBytes',
  'openWriter',
  'copyFile',
  'moveFile',
];
const WRITER_METHODS = ['writeChunk', 'close'];
const CONNECTION_METHODS = ['executeScript', 'executeQuery'];

/**
 * Intercepts the file operations of `adapters`, and the statements of connections opened later.
 * Each call is one step, named after its method, or after its SQL for a script such as `COMMIT`.
 */
export function createFaultInjector(adapters: FakeAdapters) {
  const { fileStorage, sqlite } = adapters;
  let remainingStepCount = Infinity;
  const failedSteps: string[] = [];

  function interceptMethods(target, methodNames: string[]) {
    for (const methodName of methodNames) {
      const originalMethod = target[methodName];
      target[methodName] = async (...methodArguments) => {
        remainingStepCount -= 1;
        if (remainingStepCount === 0) {
          failedSteps.push(methodName === 'executeScript' ? methodArguments[0] : methodName);
          throw new Error(`injected failure in ${methodName}`);
        }
        return originalMethod(...methodArguments);
      };
    }
    return target;
  }

  function interceptResults(target, factoryName: string, methodNames: string[]) {
    const openResource = target[factoryName];
    target[factoryName] = async (uri) => interceptMethods(await openResource(uri), methodNames);
  }

  interceptMethods(adapters.imageProcessor, ['convertToJpeg']);
  interceptMethods(adapters.pdfRenderer, ['renderPdf']);
  interceptMethods(fileStorage, FILE_METHODS);
  interceptResults(fileStorage, 'openWriter', WRITER_METHODS);
  interceptResults(sqlite, 'openAppDatabase', CONNECTION_METHODS);
  interceptResults(sqlite, 'openDatabaseFile', CONNECTION_METHODS);

  return {
    /**
     * Runs `operation` with its first step failing, then its second, until it succeeds. Calls
     * `checkState` after each failure, and returns the names of the steps that failed.
     */
    async failEachStep(operation: () => Promise<unknown>, checkState: () => Promise<void>) {
      for (let stepNumber = 1; ; stepNumber += 1) {
        remainingStepCount = stepNumber;
        const [result] = await Promise.allSettled([operation()]);
        const hasInjectedFailure = remainingStepCount <= 0;
        remainingStepCount = Infinity;
        if (result.status === 'fulfilled') {
          return failedSteps;
        }
        if (!hasInjectedFailure) {
          throw result.reason;
        }
        await checkState();
      }
    },
  };
}

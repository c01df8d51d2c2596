import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import type { DeviceAdapters } from '../infrastructure/device/DeviceAdapters';
import { startRuntime, type Runtime } from '../redux/startRuntime';
import { FONT_FILES } from '../theme/typography';

type RuntimeState =
  | { status: 'starting' }
  | { status: 'running'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

/** Starts the app on mount and stops it on unmount. */
export function useRuntime(
  adapters: DeviceAdapters,
): [state: RuntimeState, retryStart: () => void] {
  const [state, setState] = useState<RuntimeState>({ status: 'starting' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const reportError = (error: unknown): void => adapters.crashReporter.captureError(error);
    // Without its fonts the app still works, in the system font.
    const fontsPromise = loadAsync(FONT_FILES).catch(reportError);
    const runtimePromise = startRuntime(adapters);
    Promise.all([runtimePromise, fontsPromise]).then(
      ([runtime]) => setState({ status: 'running', runtime }),
      (error: unknown) => {
        reportError(error);
        setState({ status: 'failed', error });
      },
    );
    return () => {
      // A failed start was reported above and left nothing to stop.
      runtimePromise.then(
        (runtime) => runtime.stop().catch(reportError),
        () => undefined,
      );
    };
  }, [adapters, retryCount]);

  return [state, () => setRetryCount((count) => count + 1)];
}

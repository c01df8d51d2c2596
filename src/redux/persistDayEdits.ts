import { shallowEqual } from 'react-redux';
import type { AppServices } from '../services/AppServices';
import { createSerialRunner } from '../services/createSerialRunner';
import { storeUnsavedDayEdits } from '../services/days/unsavedDayEdits';
import type { AppStore } from './createAppStore';

/**
 * Keeps the edits that cannot be saved, such as a day of 25 hours, when the system ends the app in
 * the background. `loadInitialData` restores them. Returns a function that stops storing them.
 */
export function persistDayEdits(store: AppStore, services: AppServices): () => Promise<void> {
  const { crashReporter, lifecycle } = services.adapters;
  let storedEdits = store.getState().dayEdits;

  async function storeEdits(): Promise<void> {
    // The edits can change again during the write.
    while (!shallowEqual(storedEdits, store.getState().dayEdits)) {
      const { dayEdits } = store.getState();
      await storeUnsavedDayEdits(services, Object.values(dayEdits));
      storedEdits = dayEdits;
    }
  }

  const { requestRun, waitUntilIdle } = createSerialRunner(storeEdits, crashReporter.captureError);
  const removeListener = lifecycle.addListener('background', requestRun);
  // A stored edit that the user has since saved or cleared must not return at the next launch.
  let previousEdits = storedEdits;
  const unsubscribe = store.subscribe(() => {
    const { dayEdits } = store.getState();
    if (dayEdits !== previousEdits && Object.keys(storedEdits).length > 0) {
      requestRun();
    }
    previousEdits = dayEdits;
  });
  return () => {
    removeListener();
    unsubscribe();
    return waitUntilIdle();
  };
}

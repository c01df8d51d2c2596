import { useDeferredValue } from 'react';

/**
 * Returns `true` in a component's first render, and schedules an interruptible second one. What
 * the first render omits does not delay the response to a tap.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}

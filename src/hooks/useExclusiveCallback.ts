import { useRef, useState } from 'react';

/**
 * Wraps `callback` so that calls are ignored while the promise that it returned is pending.
 * A double tap therefore acts once.
 */
export function useExclusiveCallback(
  callback: () => unknown,
): [runCallback: () => void, isPending: boolean] {
  // The ref blocks a second call within one frame, before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runCallback(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = callback();
    if (result instanceof Promise) {
      updatePending(true);
      void result.finally(() => updatePending(false));
    }
  }

  return [runCallback, isPending];
}

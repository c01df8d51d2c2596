interface EventSource<Value> {
  /** Returns a function that removes `listener`. */
  addListener(listener: (value: Value) => void): () => void;
  emitEvent(value: Value): void;
  hasListeners(): boolean;
}

export function createEventSource<Value = void>(): EventSource<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

export type LifecycleEvent = 'foreground' | 'background';

export interface Lifecycle {
  /** Returns a function that removes `listener`. */
  addListener(event: LifecycleEvent, listener: () => void): () => void;
}

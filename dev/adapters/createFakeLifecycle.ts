import type {
  Lifecycle,
  LifecycleEvent,
} from '../../src/infrastructure/device/lifecycle/Lifecycle';
import { createEventSource } from './createEventSource';

export interface FakeLifecycle extends Lifecycle {
  emitEvent(event: LifecycleEvent): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const eventSources = { foreground: createEventSource(), background: createEventSource() };
  return {
    addListener: (event, listener) => eventSources[event].addListener(listener),
    emitEvent: (event) => eventSources[event].emitEvent(),
  };
}

import { AppState, type AppStateStatus } from 'react-native';
import type { Lifecycle, LifecycleEvent } from './Lifecycle';

// In the iOS app switcher the state is `inactive`, and the user can terminate the app from there.
function toLifecycleEvent(status: AppStateStatus): LifecycleEvent {
  return status === 'active' ? 'foreground' : 'background';
}

export function createAppStateLifecycle(): Lifecycle {
  return {
    addListener(event, listener) {
      let previousEvent = toLifecycleEvent(AppState.currentState);
      const subscription = AppState.addEventListener('change', (status) => {
        const currentEvent = toLifecycleEvent(status);
        const hasChanged = currentEvent !== previousEvent;
        previousEvent = currentEvent;
        if (hasChanged && currentEvent === event) {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}

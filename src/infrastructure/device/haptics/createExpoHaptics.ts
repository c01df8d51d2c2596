import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from './Haptics';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function createExpoHaptics(): Haptics {
  return {
    playFeedback(kind) {
      const playback =
        kind === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
      // Feedback is optional: a failure to play it must not fail the user's action.
      playback.catch(() => undefined);
    },
  };
}

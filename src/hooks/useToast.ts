import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useAdapters } from './useAdapters';

export interface ToastOptions {
  kind: 'success' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 2_200;
const LONG_DURATION_MS = 6_000;

/** Returns `showToast`, which also plays a haptic and announces the message to screen readers. */
export function useToast(): (options: ToastOptions) => void {
  const { haptics } = useAdapters();
  return useCallback(
    (options) => {
      const needsAttention = options.kind === 'error' || options.action !== undefined;
      haptics.playFeedback(options.kind);
      AccessibilityInfo.announceForAccessibility(options.message);
      Toast.show({
        type: 'message',
        props: options,
        visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
      });
    },
    [haptics],
  );
}

import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_OFFSET = 14;

/** Returns the distance from the bottom edge to the lowest control, clear of the home bar. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET);
}

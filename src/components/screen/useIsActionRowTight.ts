import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { estimateTextWidth } from '../../theme/estimateTextWidth';

/** The gutters, gaps, padding and icons of an action row. */
const FIXED_ROW_WIDTH = 160;

/** Returns whether buttons with `labels` would stack. The least used one then shows only its icon. */
export function useIsActionRowTight(labels: string[]): boolean {
  const { width } = useSafeAreaFrame();
  return estimateTextWidth(labels.join(''), 'button') + FIXED_ROW_WIDTH > width;
}

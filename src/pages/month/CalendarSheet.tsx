import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Sheet } from '../../components/overlay/Sheet';
import type { SheetProps } from '../../components/overlay/SheetPanel';
import { useBottomOffset } from '../../components/screen/useBottomOffset';

const MAX_HEIGHT_RATIO = 0.43;
/** On a shorter screen, a sheet of `MAX_HEIGHT_RATIO` covers the calendar's fifth week. */
const MIN_REGULAR_SCREEN_HEIGHT = 730;
/** Fits a title, two rows of chips and a button. */
const COMPACT_CONTENT_HEIGHT = 180;

export function useIsSheetCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT;
}

/** A low sheet that leaves the calendar above it visible and usable. */
export function CalendarSheet(sheetProps: SheetProps): ReactNode {
  const { height } = useSafeAreaFrame();
  const bottomOffset = useBottomOffset();
  const maxHeightRatio = useIsSheetCompact()
    ? (COMPACT_CONTENT_HEIGHT + bottomOffset) / height
    : MAX_HEIGHT_RATIO;
  return <Sheet {...sheetProps} isModal={false} maxHeightRatio={maxHeightRatio} />;
}

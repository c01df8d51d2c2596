import type { ReactNode } from 'react';
import { Sheet } from '../../components/overlay/Sheet';
import type { SheetProps } from '../../components/overlay/SheetPanel';

const MAX_HEIGHT_RATIO = 0.43;

/** A low sheet that leaves the calendar above it visible and usable. */
export function CalendarSheet(sheetProps: SheetProps): ReactNode {
  return <Sheet {...sheetProps} isModal={false} maxHeightRatio={MAX_HEIGHT_RATIO} />;
}

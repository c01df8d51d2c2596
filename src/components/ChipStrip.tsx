import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SIZE } from '../theme/metrics';
import { ChipGroup } from './ChipGroup';

interface ChipStripProps {
  /** Read by screen readers. */
  label: string;
  /** The parent's horizontal padding, under which the chips scroll. */
  parentPadding: number;
  children: ReactNode;
}

/** One scrolling row of chips. On a tablet, which has the height to spare, they wrap instead. */
export function ChipStrip({ label, parentPadding, children }: ChipStripProps): ReactNode {
  const { width } = useSafeAreaFrame();
  if (width > SIZE.maxContentWidth) {
    return <ChipGroup label={label}>{children}</ChipGroup>;
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is 3 points taller on each side than the chip.
  strip: { flexGrow: 0, marginVertical: -3 },
  content: { gap: 8 },
});

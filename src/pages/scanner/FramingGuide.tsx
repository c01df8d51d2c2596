import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';

const STROKE_WIDTH = 4;
const INSET = -STROKE_WIDTH / 2;

const CORNER_STYLES: ViewStyle[] = [
  { top: INSET, left: INSET },
  { top: INSET, right: INSET, transform: [{ rotate: '90deg' }] },
  { bottom: INSET, right: INSET, transform: [{ rotate: '180deg' }] },
  { bottom: INSET, left: INSET, transform: [{ rotate: '270deg' }] },
];

/** Marks where the receipt belongs, and dims the rest of the camera image. */
export function FramingGuide(): ReactNode {
  return (
    <View aria-hidden style={styles.guide}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    width: '82%',
    maxWidth: 480,
    alignSelf: 'center',
    marginTop: 6,
    borderRadius: RADIUS.card,
    // At 70%, the white text around the guide stays legible over white paper.
    boxShadow: '0 0 0 600px rgba(0, 0, 0, 0.7)',
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 46,
    height: 46,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: RADIUS.card - INSET,
    borderColor: PALETTES.dark.primary,
  },
});

import { PixelRatio } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from './typography';

/** The mean advance of Inter's digits and letters, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.6;

/** Returns the approximate width of `text` in points, to choose a layout before it is measured. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  const { fontSize = 0 } = TEXT_STYLES[variant];
  const fontScale = Math.min(PixelRatio.getFontScale(), COMPACT_MAX_FONT_SCALE);
  return text.length * CHARACTER_WIDTH_EM * fontSize * fontScale;
}

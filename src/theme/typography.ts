import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

/** Caps the system text size inside controls whose width is fixed, such as calendar cells. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

function createTextStyle(
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TEXT_STYLES = {
  display: createTextStyle('Inter_800ExtraBold', 36, 42, -1),
  headline: createTextStyle('Inter_700Bold', 30, 36, -0.9),
  title: createTextStyle('Inter_700Bold', 26, 32, -0.6),
  pushedTitle: createTextStyle('Inter_700Bold', 22, 27, -0.5),
  figure: createTextStyle('Inter_800ExtraBold', 22, 28, -0.4),
  section: createTextStyle('Inter_700Bold', 18, 24, -0.3),
  button: createTextStyle('Inter_700Bold', 16, 20, -0.1),
  bodyStrong: createTextStyle('Inter_600SemiBold', 15, 20, -0.1),
  body: createTextStyle('Inter_500Medium', 15, 21, -0.1),
  label: createTextStyle('Inter_600SemiBold', 14, 18),
  captionStrong: createTextStyle('Inter_600SemiBold', 13, 17),
  caption: createTextStyle('Inter_500Medium', 13, 18),
  small: createTextStyle('Inter_600SemiBold', 11, 14),
};

export type TextVariant = keyof typeof TEXT_STYLES;

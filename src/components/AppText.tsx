import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../theme/palettes';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is the secondary text colour. */
  tone?: Tone;
  /** Overrides `tone`, for text on a filled surface. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width, so that amounts line up. */
  isTabular?: boolean;
  /** Takes the remaining width of a row, and wraps within it. */
  isFlexible?: boolean;
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  tone,
  color,
  align,
  isTabular,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const toneColor = tone ? colors.tones[tone].foreground : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: color ?? toneColor, textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1, minWidth: 0 },
});

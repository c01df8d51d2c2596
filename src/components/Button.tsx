import type { Icon } from 'iconsax-react-nativejs';
import { useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useExclusiveCallback } from '../hooks/useExclusiveCallback';
import { DISABLED_OPACITY, RADIUS, SIZE } from '../theme/metrics';
import type { ToneColors } from '../theme/palettes';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { ButtonRowContext } from './ButtonRow';
import { useControlColor } from './SurfaceContext';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'accent' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is dimmed and ignores taps. */
  onPress: () => unknown;
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  icon?: Icon;
  isDisabled?: boolean;
  /** Shows a spinner while `onPress` is pending. */
  hasSpinner?: boolean;
  /** Shows only `icon`; screen readers still read `label`. */
  isIconOnly?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon: ButtonIcon,
  isDisabled,
  hasSpinner,
  isIconOnly,
}: ButtonProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const surfaceControlColor = useControlColor();
  // The dark card colour is too close to the action row's backdrop.
  const controlColor = colorScheme === 'dark' ? colors.divider : surfaceControlColor;
  const isInRow = useContext(ButtonRowContext);
  const [handlePress, isPending] = useExclusiveCallback(onPress);
  const variantColors: Record<ButtonVariant, ToneColors> = {
    primary: { foreground: colors.onPrimary, background: colors.primary },
    secondary: { foreground: colors.text, background: controlColor },
    accent: { foreground: colors.tones.primary.foreground, background: controlColor },
    danger: colors.tones.danger,
    plain: { foreground: colors.tones.primary.foreground, background: 'transparent' },
  };
  const { foreground, background } = variantColors[variant];
  const showsSpinner = hasSpinner && isPending;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor: background },
        isInRow && !isIconOnly && styles.growing,
        isPending && styles.pending,
        isDisabled && styles.disabled,
      ]}
    >
      {showsSpinner && <ActivityIndicator color={foreground} />}
      {ButtonIcon && !showsSpinner && (
        <ButtonIcon
          size={20}
          color={foreground}
          variant={variant === 'primary' ? 'Bold' : 'Linear'}
        />
      )}
      {!isIconOnly && (
        <AppText
          variant="button"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 15,
    paddingVertical: 5,
    borderRadius: RADIUS.button,
  },
  growing: { flexGrow: 1 },
  pending: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});

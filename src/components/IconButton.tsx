import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExclusiveCallback } from '../hooks/useExclusiveCallback';
import { DISABLED_OPACITY, RADIUS, SIZE } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { useControlColor } from './SurfaceContext';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  /** While a returned promise is pending, further taps are ignored. */
  onPress: () => unknown;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  tone,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useControlColor();
  const [handlePress] = useExclusiveCallback(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <ButtonIcon size={20} color={tone ? colors.tones[tone].foreground : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  disabled: { opacity: DISABLED_OPACITY },
});

import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { createStylesHook } from '../theme/createStylesHook';
import { DISABLED_OPACITY, RADIUS, SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { useControlColor } from './SurfaceContext';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: Icon;
  /** When set, the chip is an option with `role`; otherwise it is a button. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

const MAX_CHIP_WIDTH = 280;

export function Chip({
  label,
  onPress,
  icon: ChipIcon,
  isSelected,
  role = 'radio',
  isDisabled,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const textColor = isSelected ? colors.tones.primary.foreground : colors.text;
  // Chips are built in a `map`, which passes a new `onPress` on each render.
  const handlePress = useLatestCallback(onPress);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.touchTarget, isDisabled && !isSelected && styles.disabled]}
    >
      <View style={[styles.chip, { backgroundColor }, isSelected && styles.selectedChip]}>
        {ChipIcon && (
          <ChipIcon size={16} color={textColor} variant={isSelected ? 'Bold' : 'Linear'} />
        )}
        <AppText variant="label" color={textColor} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: { minHeight: SIZE.touchTarget, maxWidth: MAX_CHIP_WIDTH, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.round,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.tones.primary.background },
  disabled: { opacity: DISABLED_OPACITY },
}));

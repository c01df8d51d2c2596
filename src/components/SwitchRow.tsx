import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStylesHook } from '../theme/createStylesHook';
import { DISABLED_OPACITY, RADIUS } from '../theme/metrics';
import { useSpringTransition } from '../theme/useSpringTransition';
import { ListRow, type RowLabelProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 18;

/** A row that acts as one switch, so that its whole width is the touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...labelProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const transition = useSpringTransition();
  const thumbPosition = { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...labelProps}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, transition, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 46, padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colors.inverseText },
  disabled: { opacity: DISABLED_OPACITY },
}));

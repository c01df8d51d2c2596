import type { Icon } from 'iconsax-react-nativejs';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from '../Touchable';

interface StepButtonProps {
  icon: Icon;
  label: string;
  isAtLimit: boolean;
  onStep: () => void;
}

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

/** Steps once on a tap and repeatedly while held. */
export function StepButton({
  icon: StepIcon,
  label,
  isAtLimit,
  onStep,
}: StepButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  function handleLongPress(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <Touchable
      aria-label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={handleLongPress}
      onPressOut={() => setIsHeld(false)}
      style={styles.touchTarget}
    >
      <View style={styles.button}>
        <StepIcon size={20} color={isAtLimit ? colors.outline : colors.text} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    paddingHorizontal: 3,
    paddingVertical: 4,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconTile,
    backgroundColor: colors.input,
  },
}));

import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';
import { useAdapters } from '../hooks/useAdapters';
import { useSpringTransition } from '../theme/useSpringTransition';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress?: () => void;
}

const AnimatedPressable = createCSSAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

/** The base of every control: it shrinks while pressed and plays a haptic. */
export function Touchable({
  style,
  onPress,
  onPressOut,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { haptics } = useAdapters();
  const transition = useSpringTransition();
  // Unset until the first press: with a transition, Reanimated processes the style on each render.
  const [scale, setScale] = useState<number>();

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, scale !== undefined && { ...transition, transform: [{ scale }] }]}
      onPressIn={() => setScale(PRESSED_SCALE)}
      onPressOut={(event) => {
        setScale(1);
        onPressOut?.(event);
      }}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress?.();
      }}
    />
  );
}

import {
  cubicBezier,
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

/** The curve overshoots its target slightly, like `SPRING`. */
const SPRING_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 260,
  transitionTimingFunction: cubicBezier(0.25, 1.3, 0.5, 1),
};

/**
 * Returns the style that animates changes of `transform`. Unlike `useAnimatedStyle`, a CSS
 * transition creates no worklet or shared value, but it ignores the reduced-motion setting.
 */
export function useSpringTransition(): CSSTransitionProperties | undefined {
  return useReducedMotion() ? undefined : SPRING_TRANSITION;
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAdapters } from '../../hooks/useAdapters';
import { SPACING, SPRING } from '../../theme/metrics';

interface SwipeAreaProps {
  /** Receives 1 for the next day or -1 for the previous one; resolves with whether it moved. */
  onSwipe: (dayCount: number) => Promise<boolean>;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 18;
const SWIPE_DISTANCE = 80;
const FADE_DISTANCE = 420;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const { haptics } = useAdapters();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));

  async function completeSwipe(dayCount: number): Promise<void> {
    if (!(await onSwipe(dayCount))) {
      offset.set(withSpring(0, SPRING));
      return;
    }
    haptics.playFeedback('selection');
    const entryOffset = dayCount * SWIPE_DISTANCE * 2;
    offset.set(withSequence(withTiming(entryOffset, { duration: 0 }), withSpring(0, SPRING)));
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(completeSwipe, -Math.sign(distance));
      } else {
        offset.set(withSpring(0, SPRING));
      }
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.area, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, gap: SPACING.gap } });

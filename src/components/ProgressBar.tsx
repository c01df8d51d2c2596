import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, TIMING } from '../theme/metrics';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ fraction, color }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%` as const, TIMING),
  }));
  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.fill, color !== undefined && { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.input },
  fill: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.brand },
}));

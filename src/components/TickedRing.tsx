import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { TIMING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export interface RingSegment {
  key: string;
  color: string;
  /** The share of the full circle, from 0 to 1. */
  fraction: number;
}

interface TickedRingProps {
  size: number;
  segments: RingSegment[];
  /** Shown in the centre. */
  children: ReactNode;
}

// Lengths are in the units of a 100 × 100 view box.
const CIRCLE = { cx: 50, cy: 50, fill: 'none' };
const ARC = { r: 37, strokeWidth: 10 };
const ARC_CIRCUMFERENCE = 2 * Math.PI * ARC.r;
const ARC_GAP = 2.5;
const TICK_RADIUS = 47.5;
const TICK_COUNT = 48;
const TICK_WIDTH = 1;
const TICK_PATTERN = [TICK_WIDTH, (2 * Math.PI * TICK_RADIUS) / TICK_COUNT - TICK_WIDTH];

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RingArc = memo(function RingArc({
  color,
  start,
  fraction,
}: {
  color: string;
  start: number;
  fraction: number;
}): ReactNode {
  const gap = fraction < 1 ? ARC_GAP : 0;
  const offset = useDerivedValue(() => withTiming((1 - start) * ARC_CIRCUMFERENCE, TIMING));
  const length = useDerivedValue(() =>
    withTiming(Math.max(0, fraction * ARC_CIRCUMFERENCE - gap), TIMING),
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDasharray: [length.get(), ARC_CIRCUMFERENCE - length.get()],
    strokeDashoffset: offset.get(),
  }));
  return <AnimatedCircle {...CIRCLE} {...ARC} stroke={color} animatedProps={animatedProps} />;
});

export function TickedRing({ size, segments, children }: TickedRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle
            {...CIRCLE}
            r={TICK_RADIUS}
            stroke={colors.outline}
            strokeWidth={4}
            strokeDasharray={TICK_PATTERN}
          />
          <Circle {...CIRCLE} {...ARC} stroke={colors.input} />
          {segments.map(({ key, color, fraction }, index) => {
            const start = segments
              .slice(0, index)
              .reduce((total, segment) => total + segment.fraction, 0);
            return <RingArc key={key} color={color} start={start} fraction={fraction} />;
          })}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});

import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { useLocalization } from '../../hooks/useLocalization';
import { createStylesHook } from '../../theme/createStylesHook';
import { FLOATING_SHADOW, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const SWEEP_DURATION_MS = 1_600;
const REPEAT_INDEFINITELY = -1;

/** Covers the receipt's file with a moving highlight while recognition runs. */
export function RecognitionOverlay(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const offsetPercentage = useSharedValue(-100);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercentage.get()}%` }],
  }));

  useEffect(() => {
    const sweep = withTiming(100, { duration: SWEEP_DURATION_MS });
    offsetPercentage.set(withRepeat(sweep, REPEAT_INDEFINITELY));
  }, [offsetPercentage]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
        <LinearGradient
          colors={[`${colors.brand}00`, `${colors.brand}66`, `${colors.brand}00`]}
          locations={[0.1, 0.6, 0.62]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Row gap={8} style={styles.label}>
        <ActivityIndicator color={colors.inverseAccent} />
        <AppText variant="label" color={colors.inverseText}>
          {t('receipts.review.reading')}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  label: {
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
}));

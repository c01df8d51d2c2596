import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useLocalization } from '../hooks/useLocalization';
import { TIMING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** Most loads end sooner than this, and then no spinner flashes. */
const SPINNER_DELAY_MS = 250;

export function LoadingState(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withDelay(SPINNER_DELAY_MS, withTiming(1, TIMING))), [opacity]);
  return (
    <Animated.View style={[styles.container, { opacity }]}>
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={colors.brand}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', minHeight: 400 },
});

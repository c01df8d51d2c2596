import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../theme/useTheme';

/** Most loads end sooner than this, and then no spinner flashes. */
const SPINNER_DELAY_MS = 400;

export function LoadingState(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const [showsSpinner, setShowsSpinner] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setShowsSpinner(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View style={styles.container}>
      {showsSpinner && (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          size="large"
          color={colors.brand}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', minHeight: 400 },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../theme/useTheme';

export function LoadingState(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.brand}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, paddingVertical: 48 } });

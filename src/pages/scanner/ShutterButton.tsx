import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/useLocalization';
import { DISABLED_OPACITY, RADIUS } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';

interface ShutterButtonProps {
  isDisabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isDisabled, isBusy, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Touchable
      aria-label={t('receipts.scanner.shutter')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator color={PALETTES.dark.background} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 4,
    borderWidth: 4,
    borderColor: PALETTES.dark.text,
    borderRadius: RADIUS.round,
  },
  disc: {
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: PALETTES.dark.text,
  },
  disabled: { opacity: DISABLED_OPACITY },
});

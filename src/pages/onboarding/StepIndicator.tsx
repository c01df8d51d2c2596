import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Stack';
import { useLocalization } from '../../hooks/useLocalization';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/metrics';

const STEP_COUNT = 3;

export function StepIndicator({ stepIndex }: { stepIndex: number }): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('onboarding.step', { step: stepIndex + 1, total: STEP_COUNT })}
      gap={6}
      style={styles.indicator}
    >
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View key={index} style={[styles.bar, index <= stepIndex && styles.activeBar]} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  indicator: { paddingVertical: 14 },
  bar: {
    flex: 1,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
    opacity: 0.45,
  },
  activeBar: { backgroundColor: colors.brand, opacity: 1 },
}));

import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Header } from '../../components/screen/Header';
import { useLocalization } from '../../hooks/useLocalization';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/metrics';

interface StepHeaderProps {
  stepIndex: number;
  title: string;
  subtitle: string;
  onBack: () => void;
}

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

export function StepHeader({ stepIndex, title, subtitle, onBack }: StepHeaderProps): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <StepIndicator stepIndex={stepIndex} />
      <Header
        title={title}
        subtitle={subtitle}
        leading={<IconButton icon={ArrowLeft2} label={t('common.actions.back')} onPress={onBack} />}
      />
    </>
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

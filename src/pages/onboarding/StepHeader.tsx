import type { ReactNode } from 'react';
import { BackHeader } from '../../components/screen/BackHeader';
import { StepIndicator } from './StepIndicator';

interface StepHeaderProps {
  stepIndex: number;
  title: string;
  subtitle: string;
  onBack: () => void;
}

export function StepHeader({ stepIndex, ...headerProps }: StepHeaderProps): ReactNode {
  return (
    <>
      <StepIndicator stepIndex={stepIndex} />
      <BackHeader {...headerProps} />
    </>
  );
}

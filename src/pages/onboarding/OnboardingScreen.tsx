import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CurrencyListScreen } from '../../components/pickers/CurrencyListScreen';
import { FIRST_PERIOD_START_MONTH } from '../../domain/rates/RatePeriod';
import { useBackButton } from '../../hooks/useBackButton';
import { useLocalization } from '../../hooks/useLocalization';
import { useRatePeriod } from '../../hooks/useRatePeriod';
import { CategoryStep } from './CategoryStep';
import { StepHeader } from './StepHeader';
import { StepIndicator } from './StepIndicator';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen(): ReactNode {
  const { t } = useLocalization();
  const regionCurrency = useRatePeriod(FIRST_PERIOD_START_MONTH).currency;
  const [currency, setCurrency] = useState(regionCurrency);
  const [stepIndex, setStepIndex] = useState(0);
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0, showPreviousStep);
  const continueButton = (
    <Button label={t('common.actions.continue')} variant="primary" onPress={showNextStep} />
  );

  if (stepIndex === 0) {
    return <WelcomeStep header={<StepIndicator stepIndex={stepIndex} />} footer={continueButton} />;
  }
  if (stepIndex === 1) {
    const header = (
      <StepHeader
        stepIndex={stepIndex}
        title={t('onboarding.currency.title')}
        subtitle={t('onboarding.currency.subtitle')}
        onBack={showPreviousStep}
      />
    );
    return (
      <CurrencyListScreen
        header={header}
        footer={continueButton}
        value={currency}
        onChange={setCurrency}
      />
    );
  }
  const header = (
    <StepHeader
      stepIndex={stepIndex}
      title={t('onboarding.category.title')}
      subtitle={t('onboarding.category.subtitle')}
      onBack={showPreviousStep}
    />
  );
  return <CategoryStep header={header} currency={currency} />;
}

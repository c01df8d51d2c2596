import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/Section';
import { FormTextField } from '../../components/form/FormTextField';
import { createShortTextSchema } from '../../components/form/inputSchemas';
import { Screen } from '../../components/screen/Screen';
import type { CurrencyCode } from '../../domain/money/Cents';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { completeOnboarding } from '../../services/startup/completeOnboarding';

const SUGGESTIONS = [
  'teaching',
  'consulting',
  'visits',
  'meetings',
  'preparation',
  'admin',
] as const;

export function CategoryStep({
  header,
  currency,
}: {
  header: ReactNode;
  currency: CurrencyCode;
}): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const finishOnboarding = useService(completeOnboarding);
  const suggestedNames = SUGGESTIONS.map((suggestion) =>
    t(`onboarding.category.suggestions.${suggestion}`),
  );

  return (
    <Formik
      initialValues={{ name: '' }}
      validationSchema={object({ name: createShortTextSchema(localization) })}
      onSubmit={({ name }) => finishOnboarding(currency, name.trim())}
    >
      {({ values, setFieldValue, submitForm }) => (
        <Screen
          header={header}
          footer={<Button label={t('onboarding.start')} variant="primary" onPress={submitForm} />}
        >
          <Section footnote={t('onboarding.category.footnote')}>
            <Card>
              <AppText variant="section">{t('onboarding.category.question')}</AppText>
              <FormTextField
                name="name"
                label={t('onboarding.category.label')}
                placeholder={t('day.newCategory.placeholder')}
              />
              <ChipGroup label={t('onboarding.category.suggestionsLabel')}>
                {suggestedNames.map((name) => (
                  <Chip
                    key={name}
                    label={name}
                    isSelected={name === values.name}
                    onPress={() => setFieldValue('name', name)}
                  />
                ))}
              </ChipGroup>
            </Card>
          </Section>
        </Screen>
      )}
    </Formik>
  );
}

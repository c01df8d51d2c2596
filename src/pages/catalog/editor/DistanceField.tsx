import type { ReactNode } from 'react';
import { Section } from '../../../components/Section';
import { FormNumberField } from '../../../components/form/FormNumberField';
import { useLocalization } from '../../../hooks/useLocalization';

interface DistanceFieldProps {
  name: string;
  label: string;
  hint: string;
}

/** An optional distance, bound to the Formik field `name`. */
export function DistanceField({ hint, ...fieldProps }: DistanceFieldProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Section footnote={hint}>
      <FormNumberField
        {...fieldProps}
        placeholder={t('settings.form.optional')}
        unit={t('common.units.kmSymbol')}
      />
    </Section>
  );
}

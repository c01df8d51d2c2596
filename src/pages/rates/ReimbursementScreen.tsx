import type { ReactNode } from 'react';
import { object } from 'yup';
import { Section } from '../../components/Section';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormScreen } from '../../components/form/FormScreen';
import { createAmountSchema, createDecimalSchema } from '../../components/form/inputSchemas';
import { readAmount, readDecimal } from '../../components/form/readInputValues';
import { PERCENTAGE_FORMAT } from '../../domain/input/decimalFormats';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { getCurrencySymbol } from '../../i18n/searchCurrencies';
import type { ScreenProps } from '../../navigation/RootParamList';
import { useRateEditor } from './useRateEditor';

export function ReimbursementScreen({ route }: ScreenProps<'Reimbursement'>): ReactNode {
  const localization = useLocalization();
  const { t, locale, formatPlainAmount, formatPlainNumber } = localization;
  const { categories } = useCatalog();
  const { period, subtitle, rangeDialog, saveRates } = useRateEditor(route.params);
  const percentageSchema = createDecimalSchema(PERCENTAGE_FORMAT, localization).required(
    t('common.input.required'),
  );

  return (
    <FormScreen
      title={t('rates.reimbursement.title')}
      subtitle={subtitle}
      initialValues={{
        dailyAllowance: period.dailyAllowance > 0 ? formatPlainAmount(period.dailyAllowance) : '',
        pctBooks: formatPlainNumber(period.pctBooks),
        pctReadingCourses: formatPlainNumber(period.pctReadingCourses),
        pctEquipment: formatPlainNumber(period.pctEquipment),
      }}
      validationSchema={object({
        dailyAllowance: createAmountSchema(localization),
        pctBooks: percentageSchema,
        pctReadingCourses: percentageSchema,
        pctEquipment: percentageSchema,
      })}
      onSave={(values) =>
        saveRates({
          dailyAllowance: readAmount(values.dailyAllowance) ?? 0,
          pctBooks: readDecimal(values.pctBooks, PERCENTAGE_FORMAT) ?? 0,
          pctReadingCourses: readDecimal(values.pctReadingCourses, PERCENTAGE_FORMAT) ?? 0,
          pctEquipment: readDecimal(values.pctEquipment, PERCENTAGE_FORMAT) ?? 0,
        })
      }
    >
      <Section footnote={t('rates.reimbursement.allowanceHint')}>
        <FormNumberField
          name="dailyAllowance"
          label={t('rates.reimbursement.allowance')}
          placeholder={formatPlainAmount(0)}
          unit={getCurrencySymbol(locale, period.currency)}
        />
      </Section>
      <Section
        title={t('rates.reimbursement.percentages')}
        footnote={t('rates.reimbursement.percentagesHint')}
      >
        {categories.map(
          ({ id, name, percentageField }) =>
            percentageField && (
              <FormNumberField key={id} name={percentageField} label={name} unit="%" />
            ),
        )}
      </Section>
      {rangeDialog}
    </FormScreen>
  );
}

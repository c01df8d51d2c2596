import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { FormNumberField } from '../../../components/form/FormNumberField';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import { getYearRange } from '../../../domain/rates/MonthRange';
import type { YearSummary } from '../../../domain/report/YearSummary';
import { sumNumbers } from '../../../domain/sumNumbers';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRatePeriod } from '../../../hooks/useRatePeriod';
import { getCurrencySymbol } from '../../../i18n/searchCurrencies';
import { MonthStepper } from '../MonthStepper';

export interface MileageYearValues {
  startMonth: IsoMonth;
  startingKm: string;
  startingReimbursed: string;
}

export function MileageYearFields({ summary }: { summary: YearSummary }): ReactNode {
  const { t, locale, formatDistance, formatMonth, formatPlainNumber } = useLocalization();
  const { values, setFieldValue } = useFormikContext<MileageYearValues>();
  const { currency } = useRatePeriod(values.startMonth);
  const earlierMonths = summary.months.filter(({ month }) => month < values.startMonth);
  const uncountedKm = sumNumbers(earlierMonths.map(({ km }) => km));

  return (
    <>
      <Section title={t('rates.start.monthQuestion')}>
        <Card>
          <MonthStepper
            month={values.startMonth}
            range={getYearRange(summary.year)}
            onChange={(month) => setFieldValue('startMonth', month)}
          />
        </Card>
      </Section>
      {uncountedKm > 0 && (
        <Banner
          title={t('rates.start.uncountedTitle', {
            distance: formatDistance(uncountedKm),
            month: formatMonth(values.startMonth, 'withYear'),
          })}
          message={t('rates.start.uncountedMessage')}
        />
      )}
      <Section title={t('rates.start.distanceQuestion')} footnote={t('rates.start.distanceHint')}>
        <FormNumberField
          name="startingKm"
          label={t('rates.start.distance')}
          placeholder={formatPlainNumber(0)}
          unit={t('common.units.kmSymbol')}
        />
      </Section>
      <Section title={t('rates.start.amountQuestion')} footnote={t('rates.start.amountHint')}>
        <FormNumberField
          name="startingReimbursed"
          label={t('rates.start.amount')}
          placeholder={t('settings.form.optional')}
          unit={getCurrencySymbol(locale, currency)}
        />
      </Section>
    </>
  );
}

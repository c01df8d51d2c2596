import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormScreen } from '../../../components/form/FormScreen';
import { createAmountSchema, createDecimalSchema } from '../../../components/form/inputSchemas';
import { readAmount, readDecimal } from '../../../components/form/readInputValues';
import { BackHeader } from '../../../components/screen/BackHeader';
import { Screen } from '../../../components/screen/Screen';
import { YEARLY_DISTANCE_FORMAT } from '../../../domain/input/decimalFormats';
import { hasStartingValues } from '../../../domain/mileage/MileageYear';
import { suggestStartMonth } from '../../../domain/mileage/suggestStartMonth';
import { useCurrentMonth } from '../../../hooks/useCurrentMonth';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { getQueryData } from '../../../redux/getQueryData';
import { useYearSummaryQuery } from '../../../redux/queries/reportQueries';
import { saveMileageYear } from '../../../services/rates/saveMileageYear';
import { MileageYearFields, type MileageYearValues } from './MileageYearFields';

export function MileageYearScreen({ route }: ScreenProps<'MileageYear'>): ReactNode {
  const { year } = route.params;
  const localization = useLocalization();
  const { t, formatPlainAmount, formatPlainNumber } = localization;
  const currentMonth = useCurrentMonth();
  const summary = getQueryData(useYearSummaryQuery(year));
  const saveYear = useService(saveMileageYear);
  const headerProps = { title: t('rates.start.title'), subtitle: String(year) };

  async function handleSave(values: MileageYearValues): Promise<boolean> {
    const result = await saveYear({
      year,
      startMonth: values.startMonth,
      startingKm: readDecimal(values.startingKm, YEARLY_DISTANCE_FORMAT) ?? 0,
      startingReimbursed: readAmount(values.startingReimbursed) ?? 0,
    });
    return result.isSuccess;
  }

  if (!summary) {
    return <Screen header={<BackHeader {...headerProps} />} isLoading />;
  }

  const { mileageYear } = summary;
  const { startingKm, startingReimbursed } = mileageYear;
  const startMonth = hasStartingValues(mileageYear)
    ? mileageYear.startMonth
    : suggestStartMonth(summary, currentMonth);
  return (
    <FormScreen
      {...headerProps}
      initialValues={{
        startMonth,
        startingKm: startingKm > 0 ? formatPlainNumber(startingKm) : '',
        startingReimbursed: startingReimbursed > 0 ? formatPlainAmount(startingReimbursed) : '',
      }}
      validationSchema={object({
        startingKm: createDecimalSchema(YEARLY_DISTANCE_FORMAT, localization),
        startingReimbursed: createAmountSchema(localization),
      })}
      onSave={handleSave}
    >
      <MileageYearFields summary={summary} />
    </FormScreen>
  );
}

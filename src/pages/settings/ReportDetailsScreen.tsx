import type { ReactNode } from 'react';
import { object } from 'yup';
import { Section } from '../../components/Section';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { createShortTextSchema } from '../../components/form/inputSchemas';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { selectSettings } from '../../redux/selectors';
import { saveReportDetails } from '../../services/settings/saveReportDetails';

export function ReportDetailsScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { reportDetails } = useAppSelector(selectSettings);
  const saveDetails = useService(saveReportDetails);
  const textSchema = createShortTextSchema(localization);

  return (
    <FormScreen
      title={t('settings.reportDetails.title')}
      initialValues={reportDetails}
      validationSchema={object({ name: textSchema, organisation: textSchema, vehicle: textSchema })}
      onSave={async (values) => (await saveDetails(values)).isSuccess}
    >
      <Section footnote={t('settings.reportDetails.hint')}>
        <FormTextField
          name="name"
          label={t('settings.reportDetails.name')}
          placeholder={t('settings.reportDetails.namePlaceholder')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          name="organisation"
          label={t('settings.reportDetails.organisation')}
          placeholder={t('settings.reportDetails.organisationPlaceholder')}
        />
        <FormTextField
          name="vehicle"
          label={t('settings.reportDetails.vehicle')}
          placeholder={t('settings.reportDetails.vehiclePlaceholder')}
          autoCorrect={false}
        />
      </Section>
    </FormScreen>
  );
}

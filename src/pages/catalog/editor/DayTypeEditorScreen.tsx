import Coffee from 'iconsax-react-nativejs/dist/cjs/Coffee';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { AppText } from '../../../components/AppText';
import { LeaveKindPicker } from '../../../components/day/LeaveKindPicker';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { addDayType } from '../../../services/catalog/addCatalogItems';
import { updateCatalogItem } from '../../../services/catalog/updateCatalogItems';
import { HoursField } from './HoursField';
import { PlaceField } from './PlaceField';
import { SwitchField } from './SwitchField';
import {
  createDayTypeValues,
  createHoursTextsSchema,
  parseHoursTexts,
  type DayTypeValues,
} from './dayTypeForm';
import { useItemEditor } from './useItemEditor';

export function DayTypeEditorScreen({ route }: ScreenProps<'DayTypeEditor'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { dayTypes, categories } = useCatalog();
  const { item, nameSchema, screenProps } = useItemEditor('dayType', dayTypes, route.params.id);
  const createDayType = useService(addDayType);
  const updateItem = useService(updateCatalogItem);

  async function handleSave(values: DayTypeValues): Promise<boolean> {
    const fields = {
      ...values,
      name: values.name.trim(),
      hours: parseHoursTexts(values.hours),
      allowance: values.allowance && values.leaveKind === 'none',
    };
    const result = item
      ? await updateItem('dayType', item.id, fields)
      : await createDayType(fields);
    return result.isSuccess;
  }

  return (
    <FormScreen
      {...screenProps}
      initialValues={createDayTypeValues(item, localization)}
      validationSchema={object({
        name: nameSchema,
        hours: createHoursTextsSchema(categories, localization),
      })}
      onSave={handleSave}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormTextField
            name="name"
            label={t('catalog.name')}
            placeholder={t('catalog.dayType.placeholder')}
            autoFocus={!item}
          />
          <LeaveKindPicker
            value={values.leaveKind}
            onChange={(leaveKind) => setFieldValue('leaveKind', leaveKind)}
          />
          <HoursField />
          <PlaceField name="placeId" />
          {values.leaveKind === 'none' && (
            <SwitchField
              name="allowance"
              icon={Coffee}
              title={t('rates.reimbursement.allowance')}
              subtitle={t('catalog.dayType.allowanceHint')}
            />
          )}
          {item && (
            <AppText variant="caption" tone="neutral" align="center">
              {t('catalog.dayType.editHint')}
            </AppText>
          )}
        </>
      )}
    </FormScreen>
  );
}

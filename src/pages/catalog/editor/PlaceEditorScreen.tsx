import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { createDecimalSchema } from '../../../components/form/inputSchemas';
import { readDecimal } from '../../../components/form/readInputValues';
import { DAILY_DISTANCE_FORMAT } from '../../../domain/input/decimalFormats';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { addPlace } from '../../../services/catalog/addCatalogItems';
import { updateCatalogItem } from '../../../services/catalog/updateCatalogItems';
import { DistanceField } from './DistanceField';
import { SwitchField } from './SwitchField';
import { useItemEditor } from './useItemEditor';

interface PlaceValues {
  name: string;
  defaultKm: string;
  quick: boolean;
}

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>): ReactNode {
  const localization = useLocalization();
  const { t, formatPlainNumber } = localization;
  const { places } = useCatalog();
  const { item, nameSchema, screenProps } = useItemEditor('place', places, route.params.id);
  const createPlace = useService(addPlace);
  const updateItem = useService(updateCatalogItem);
  const { name = '', defaultKm = null, quick = true } = item ?? {};

  async function handleSave(values: PlaceValues): Promise<boolean> {
    const fields = {
      ...values,
      name: values.name.trim(),
      defaultKm: readDecimal(values.defaultKm, DAILY_DISTANCE_FORMAT),
    };
    const result = item ? await updateItem('place', item.id, fields) : await createPlace(fields);
    return result.isSuccess;
  }

  return (
    <FormScreen
      {...screenProps}
      initialValues={{
        name,
        quick,
        defaultKm: defaultKm === null ? '' : formatPlainNumber(defaultKm),
      }}
      validationSchema={object({
        name: nameSchema,
        defaultKm: createDecimalSchema(DAILY_DISTANCE_FORMAT, localization),
      })}
      onSave={handleSave}
    >
      <FormTextField
        name="name"
        label={t('catalog.name')}
        placeholder={t('catalog.place.placeholder')}
        autoFocus={!item}
      />
      <DistanceField
        name="defaultKm"
        label={t('catalog.place.distance')}
        hint={t('catalog.place.distanceHint')}
      />
      <SwitchField
        name="quick"
        title={t('catalog.place.quick')}
        subtitle={t('catalog.place.quickHint')}
      />
    </FormScreen>
  );
}

import type { FormikErrors } from 'formik';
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
import { addShortcut } from '../../../services/catalog/addCatalogItems';
import { updateCatalogItem } from '../../../services/catalog/updateCatalogItems';
import { DistanceField } from './DistanceField';
import { ItemChipsField } from './ItemChipsField';
import { PlaceField } from './PlaceField';
import { useItemEditor } from './useItemEditor';

interface ShortcutValues {
  label: string;
  dayTypeId: string | null;
  placeId: string | null;
  km: string;
}

export function ShortcutEditorScreen({ route }: ScreenProps<'ShortcutEditor'>): ReactNode {
  const localization = useLocalization();
  const { t, formatPlainNumber } = localization;
  const { shortcuts, dayTypes } = useCatalog();
  const namedShortcuts = shortcuts.map((shortcut) => ({ ...shortcut, name: shortcut.label }));
  const { item, nameSchema, screenProps } = useItemEditor(
    'shortcut',
    namedShortcuts,
    route.params.id,
  );
  const createShortcut = useService(addShortcut);
  const updateItem = useService(updateCatalogItem);
  const { label = '', dayTypeId = null, placeId = null, km = null } = item ?? {};

  function validateHasEffect(values: ShortcutValues): FormikErrors<ShortcutValues> {
    const hasEffect =
      values.dayTypeId !== null || values.placeId !== null || values.km.trim() !== '';
    return hasEffect ? {} : { km: t('catalog.shortcut.noEffect') };
  }

  async function handleSave(values: ShortcutValues): Promise<boolean> {
    const fields = {
      ...values,
      label: values.label.trim(),
      km: readDecimal(values.km, DAILY_DISTANCE_FORMAT),
    };
    const result = item
      ? await updateItem('shortcut', item.id, fields)
      : await createShortcut(fields);
    return result.isSuccess;
  }

  return (
    <FormScreen
      {...screenProps}
      initialValues={{ label, dayTypeId, placeId, km: km === null ? '' : formatPlainNumber(km) }}
      validationSchema={object({
        label: nameSchema,
        km: createDecimalSchema(DAILY_DISTANCE_FORMAT, localization),
      })}
      validate={validateHasEffect}
      onSave={handleSave}
    >
      <FormTextField
        name="label"
        label={t('catalog.name')}
        placeholder={t('catalog.shortcut.placeholder')}
        autoFocus={!item}
      />
      <ItemChipsField
        name="dayTypeId"
        label={t('catalog.shortcut.dayType')}
        noneLabel={t('catalog.shortcut.noDayType')}
        items={dayTypes}
      />
      <PlaceField name="placeId" />
      <DistanceField
        name="km"
        label={t('catalog.shortcut.distance')}
        hint={t('catalog.shortcut.distanceHint')}
      />
    </FormScreen>
  );
}

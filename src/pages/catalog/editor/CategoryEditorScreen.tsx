import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { getUnusedColor } from '../../../domain/catalog/getUnusedColor';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { addCategory } from '../../../services/catalog/addCatalogItems';
import { updateCatalogItem } from '../../../services/catalog/updateCatalogItems';
import { ColorField } from './ColorField';
import { useItemEditor } from './useItemEditor';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactNode {
  const { id, kind } = route.params;
  const { t } = useLocalization();
  const categories = useCatalog().categories.filter((category) => category.kind === kind);
  const { item, nameSchema, screenProps } = useItemEditor('category', categories, id);
  const createCategory = useService(addCategory);
  const updateItem = useService(updateCatalogItem);

  async function handleSave(values: { name: string; color: string }): Promise<boolean> {
    const { color } = values;
    const name = values.name.trim();
    // A built-in category stores no name until it is renamed, so that it stays translated.
    const changes = name === item?.name ? { color } : { name, color };
    const result = item
      ? await updateItem('category', item.id, changes)
      : await createCategory({ name, color, kind, percentageField: null });
    return result.isSuccess;
  }

  return (
    <FormScreen
      {...screenProps}
      subtitle={t(`catalog.category.kinds.${kind}`)}
      initialValues={{
        name: item?.name ?? '',
        color: item?.color ?? getUnusedColor(categories, kind),
      }}
      validationSchema={object({ name: nameSchema })}
      onSave={handleSave}
    >
      <FormTextField
        name="name"
        label={t('catalog.name')}
        placeholder={t(`catalog.category.placeholders.${kind}`)}
        autoFocus={!item}
      />
      <ColorField name="color" />
    </FormScreen>
  );
}

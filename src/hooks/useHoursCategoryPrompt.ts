import { getUnusedColor } from '../domain/catalog/getUnusedColor';
import { listTakenNames } from '../domain/catalog/listTakenNames';
import { addCategory } from '../services/catalog/addCatalogItems';
import { useCatalog } from './useCatalog';
import { useDialogs } from './useDialogs';
import { useLocalization } from './useLocalization';
import { useService } from './useService';

/** Returns a function that asks for a name and creates an hours category. */
export function useHoursCategoryPrompt(): () => void {
  const { t } = useLocalization();
  const { promptForName } = useDialogs();
  const createCategory = useService(addCategory);
  const categories = useCatalog().categories.filter(({ kind }) => kind === 'hours');

  async function saveCategory(name: string): Promise<boolean> {
    const color = getUnusedColor(categories, 'hours');
    const result = await createCategory({ name, kind: 'hours', color, percentageField: null });
    return result.isSuccess;
  }

  return () =>
    promptForName({
      title: t('day.newCategory.title'),
      message: t('day.newCategory.message'),
      label: t('day.nameLabel'),
      placeholder: t('day.newCategory.placeholder'),
      takenNames: listTakenNames(categories),
      onSubmit: saveCategory,
    });
}

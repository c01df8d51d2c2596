import { useFormikContext } from 'formik';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { listTakenNames } from '../../../domain/catalog/listTakenNames';
import { useCatalog } from '../../../hooks/useCatalog';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import { addPlace } from '../../../services/catalog/addCatalogItems';
import { ItemChipsField } from './ItemChipsField';

/** Chooses or creates the place of the Formik field `name`. */
export function PlaceField({ name }: { name: string }): ReactNode {
  const { t } = useLocalization();
  const { places } = useCatalog();
  const { promptForName } = useDialogs();
  const { setFieldValue } = useFormikContext();
  const createPlace = useService(addPlace);

  async function createAndSelectPlace(placeName: string): Promise<boolean> {
    const result = await createPlace({ name: placeName, quick: true, defaultKm: null });
    if (result.isSuccess) {
      await setFieldValue(name, result.value.id);
    }
    return result.isSuccess;
  }

  function promptForPlace(): void {
    promptForName({
      title: t('catalog.place.add'),
      label: t('catalog.name'),
      placeholder: t('catalog.place.placeholder'),
      takenNames: listTakenNames(places),
      onSubmit: createAndSelectPlace,
    });
  }

  return (
    <ItemChipsField
      name={name}
      label={t('catalog.place.label')}
      noneLabel={t('catalog.place.none')}
      items={places}
    >
      <Chip label={t('catalog.place.add')} icon={Add} onPress={promptForPlace} />
    </ItemChipsField>
  );
}

import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { FormTextField } from '../../components/form/FormTextField';
import { createNameSchema } from '../../components/form/inputSchemas';
import { Dialog } from '../../components/overlay/Dialog';
import { DialogActions } from '../../components/overlay/DialogActions';
import type { Place } from '../../domain/catalog/Place';
import { isSameName } from '../../domain/catalog/isSameName';
import { matchesQuery } from '../../domain/input/matchesQuery';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { addPlace } from '../../services/catalog/addCatalogItems';

interface CustomPlaceDialogProps {
  onSelect: (place: Place) => void;
  onClose: () => void;
}

const MAX_SUGGESTION_COUNT = 4;

/** Picks a place that has no chip, or creates one. */
export function CustomPlaceDialog({ onSelect, onClose }: CustomPlaceDialogProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const places = useCatalog().places.filter((place) => !place.archived);
  const createPlace = useService(addPlace);

  function listSuggestions(query: string): Place[] {
    return places
      .filter((place) => !place.quick && matchesQuery(place.name, query))
      .slice(-MAX_SUGGESTION_COUNT);
  }

  async function handleSubmit({ name, quick }: Pick<Place, 'name' | 'quick'>): Promise<void> {
    const existingPlace = places.find((place) => isSameName(place.name, name));
    if (existingPlace) {
      onSelect(existingPlace);
      return;
    }
    const result = await createPlace({ name: name.trim(), quick, defaultKm: null });
    if (result.isSuccess) {
      onSelect(result.value);
    }
  }

  return (
    <Dialog title={t('day.place.title')} onClose={onClose}>
      <Formik
        initialValues={{ name: '', quick: places.length === 0 }}
        validationSchema={object({ name: createNameSchema(localization) })}
        onSubmit={handleSubmit}
      >
        {({ values, setFieldValue, submitForm }) => (
          <>
            <FormTextField
              name="name"
              label={t('day.nameLabel')}
              placeholder={t('day.place.placeholder')}
              autoFocus
              onSubmitEditing={submitForm}
            />
            {listSuggestions(values.name).length > 0 && (
              <ChipGroup label={t('day.place.suggestions')}>
                {listSuggestions(values.name).map((place) => (
                  <Chip key={place.id} label={place.name} onPress={() => onSelect(place)} />
                ))}
              </ChipGroup>
            )}
            <SwitchRow
              title={t('day.place.keepAsQuickPick')}
              isOn={values.quick}
              onChange={(quick) => setFieldValue('quick', quick)}
            />
            <DialogActions
              submitLabel={t('common.actions.add')}
              onSubmit={submitForm}
              onCancel={onClose}
            />
          </>
        )}
      </Formik>
    </Dialog>
  );
}

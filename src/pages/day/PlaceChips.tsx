import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import LocationAdd from 'iconsax-react-nativejs/dist/cjs/LocationAdd';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import type { Place } from '../../domain/catalog/Place';
import { setPlace } from '../../domain/day/editDay';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { CustomPlaceDialog } from './CustomPlaceDialog';
import { useDayEdit, useEditValue, useOpenDay } from './useDayEdit';

export function PlaceChips(): ReactNode {
  const { t } = useLocalization();
  const catalog = useCatalog();
  const { isReadOnly } = useOpenDay();
  const { updateDay } = useDayEdit();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const placeId = useEditValue(({ day }) => day.placeId);
  const places = catalog.places.filter(
    (place) => place.id === placeId || (place.quick && !place.archived && !isReadOnly),
  );

  function selectPlace(place: Place | undefined): void {
    updateDay((day) => setPlace(day, place));
    setIsDialogOpen(false);
  }

  return (
    <View style={styles.container}>
      <ChipGroup label={t('day.place.label')}>
        {places.map((place) => {
          const isSelected = place.id === placeId;
          return (
            <Chip
              key={place.id}
              label={place.name}
              icon={isSelected ? Location : undefined}
              isSelected={isSelected}
              isDisabled={isReadOnly}
              onPress={() => selectPlace(isSelected ? undefined : place)}
            />
          );
        })}
        {!isReadOnly && (
          <Chip
            label={places.length > 0 ? t('day.place.custom') : t('day.place.first')}
            icon={places.length > 0 ? undefined : LocationAdd}
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </ChipGroup>
      {isDialogOpen && (
        <CustomPlaceDialog onSelect={selectPlace} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: 7 } });

import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { CATALOG_ICONS } from '../../../components/catalogIcons';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLocalization } from '../../../hooks/useLocalization';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { CatalogListScreen } from './CatalogListScreen';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>): ReactNode {
  const { t, formatDistance } = useLocalization();
  const items = useCatalog().places.map(({ id, name, archived, defaultKm, quick }) => ({
    id,
    name,
    archived,
    summary: [defaultKm !== null && formatDistance(defaultKm), quick && t('catalog.place.quick')]
      .filter(Boolean)
      .join(' · '),
    leading: <IconTile icon={CATALOG_ICONS.place} tone={quick ? 'primary' : 'neutral'} />,
  }));
  return (
    <CatalogListScreen
      type="place"
      items={items}
      emptyTitle={t('catalog.place.emptyTitle')}
      onOpenEditor={(id) => navigation.navigate('PlaceEditor', { id })}
    />
  );
}

import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { CATALOG_ICONS } from '../../../components/catalogIcons';
import { DAY_APPEARANCE } from '../../../components/day/dayAppearance';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeTemplate } from '../../../i18n/describeTemplate';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { CatalogListScreen } from './CatalogListScreen';

export function DayTypesScreen({ navigation }: ScreenProps<'DayTypes'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const catalog = useCatalog();
  const items = catalog.dayTypes.map(({ id, name, archived, leaveKind }) => ({
    id,
    name,
    archived,
    summary: describeTemplate({ kind: 'dayType', id }, catalog, localization),
    leading:
      leaveKind === 'none' ? (
        <IconTile icon={CATALOG_ICONS.dayType} />
      ) : (
        <IconTile {...DAY_APPEARANCE[leaveKind]} />
      ),
  }));
  return (
    <CatalogListScreen
      type="dayType"
      items={items}
      emptyTitle={t('catalog.dayType.emptyTitle')}
      onOpenEditor={(id) => navigation.navigate('DayTypeEditor', { id })}
    />
  );
}

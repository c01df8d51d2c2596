import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { CATALOG_ICONS } from '../../../components/catalogIcons';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeTemplate } from '../../../i18n/describeTemplate';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { CatalogListScreen } from './CatalogListScreen';

export function ShortcutsScreen({ navigation }: ScreenProps<'Shortcuts'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const catalog = useCatalog();
  const items = catalog.shortcuts.map(({ id, label }) => ({
    id,
    name: label,
    summary: describeTemplate({ kind: 'shortcut', id }, catalog, localization),
    leading: <IconTile icon={CATALOG_ICONS.shortcut} />,
  }));
  return (
    <CatalogListScreen
      type="shortcut"
      items={items}
      emptyTitle={t('catalog.shortcut.emptyTitle')}
      onOpenEditor={(id) => navigation.navigate('ShortcutEditor', { id })}
    />
  );
}

import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';
import type { ArchivableItemType } from '../../../domain/catalog/CatalogItemType';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import { getQueryData } from '../../../redux/getQueryData';
import { useHiddenItemIdsQuery } from '../../../redux/queries/catalogQueries';
import { restoreCatalogItem } from '../../../services/catalog/updateCatalogItems';
import type { CatalogListItem } from './CatalogListItem';

interface HiddenItemsProps {
  type: ArchivableItemType;
  items: CatalogListItem[];
}

export function HiddenItems({ type, items }: HiddenItemsProps): ReactNode {
  const { t } = useLocalization();
  const restoreItem = useService(restoreCatalogItem);
  const hiddenIds = getQueryData(useHiddenItemIdsQuery(type)) ?? [];
  const hiddenItems = items.filter(({ id }) => hiddenIds.includes(id));

  if (hiddenItems.length === 0) {
    return null;
  }
  return (
    <Section title={t('catalog.hiddenTitle')} footnote={t('catalog.hiddenHint')}>
      <ListCard>
        {hiddenItems.map(({ id, name, leading }) => (
          <View key={id} role="group" aria-label={name}>
            <ListRow
              title={name}
              leading={leading}
              trailing={
                <TextButton
                  icon={Eye}
                  label={t('catalog.restore')}
                  onPress={() => restoreItem(type, id)}
                />
              }
            />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

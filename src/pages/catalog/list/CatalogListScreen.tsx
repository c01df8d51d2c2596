import ArrowSwapVertical from 'iconsax-react-nativejs/dist/cjs/ArrowSwapVertical';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { CATALOG_ICONS } from '../../../components/catalogIcons';
import { BackHeader } from '../../../components/screen/BackHeader';
import { Screen } from '../../../components/screen/Screen';
import { useIsActionRowTight } from '../../../components/screen/useIsActionRowTight';
import type { CatalogItemType } from '../../../domain/catalog/CatalogItemType';
import { useLocalization } from '../../../hooks/useLocalization';
import type { CatalogListItem } from './CatalogListItem';
import { HiddenItems } from './HiddenItems';
import { ReorderScreen } from './ReorderScreen';

interface CatalogListScreenProps {
  type: CatalogItemType;
  /** Includes the archived items. */
  items: CatalogListItem[];
  emptyTitle: string;
  /** Called without `id` to create an item. */
  onOpenEditor: (id?: string) => void;
  /** Shown above the list. */
  children?: ReactNode;
}

export function CatalogListScreen({
  type,
  items,
  emptyTitle,
  onOpenEditor,
  children,
}: CatalogListScreenProps): ReactNode {
  const { t } = useLocalization();
  const isActionRowTight = useIsActionRowTight([
    t('catalog.reorder.action'),
    t(`catalog.${type}.add`),
  ]);
  const [isReordering, setIsReordering] = useState(false);
  const visibleItems = items.filter((item) => !item.archived);
  const description = t(`catalog.${type}.description`);

  if (isReordering) {
    return (
      <ReorderScreen
        type={type}
        initialItems={visibleItems}
        onDone={() => setIsReordering(false)}
      />
    );
  }
  return (
    <Screen
      header={<BackHeader title={t(`catalog.${type}.title`)} />}
      footer={
        <>
          {visibleItems.length > 1 && (
            <Button
              label={t('catalog.reorder.action')}
              icon={ArrowSwapVertical}
              isIconOnly={isActionRowTight}
              onPress={() => setIsReordering(true)}
            />
          )}
          <Button
            label={t(`catalog.${type}.add`)}
            variant="primary"
            onPress={() => onOpenEditor()}
          />
        </>
      }
    >
      {children}
      {visibleItems.length > 0 ? (
        <Section footnote={description}>
          <ListCard>
            {visibleItems.map(({ id, name, summary, leading }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={summary}
                leading={leading}
                onPress={() => onOpenEditor(id)}
              />
            ))}
          </ListCard>
        </Section>
      ) : (
        <EmptyState icon={CATALOG_ICONS[type]} title={emptyTitle} message={description} />
      )}
      {type !== 'shortcut' && <HiddenItems type={type} items={items} />}
    </Screen>
  );
}

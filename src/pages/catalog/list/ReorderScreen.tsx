import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/screen/Header';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import type { CatalogItemType } from '../../../domain/catalog/CatalogItemType';
import { moveItem } from '../../../domain/catalog/moveItem';
import { useAdapters } from '../../../hooks/useAdapters';
import { useBackButton } from '../../../hooks/useBackButton';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import { reorderCatalogItems } from '../../../services/catalog/updateCatalogItems';
import type { CatalogListItem } from './CatalogListItem';
import { ReorderRow } from './ReorderRow';

interface ReorderScreenProps {
  type: CatalogItemType;
  initialItems: CatalogListItem[];
  onDone: () => void;
}

/** Reorders a list by dragging or with arrow buttons. Each move is saved at once. */
export function ReorderScreen({ type, initialItems, onDone }: ReorderScreenProps): ReactNode {
  const { t } = useLocalization();
  const { haptics } = useAdapters();
  const saveOrder = useService(reorderCatalogItems);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // Local state lets a second move build on the first before that one is stored.
  const [items, setItems] = useState(initialItems);
  useBackButton(true, onDone);

  async function handleMove(fromIndex: number, toIndex: number): Promise<void> {
    const reorderedItems = moveItem(items, fromIndex, toIndex);
    const orderedIds = reorderedItems.map(({ id }) => id);
    setItems(reorderedItems);
    if ((await saveOrder(type, orderedIds)).isSuccess) {
      AccessibilityInfo.announceForAccessibility(
        t('catalog.reorder.position', { position: toIndex + 1, total: items.length }),
      );
    } else {
      setItems(items);
    }
  }

  return (
    <ScreenFrame
      header={<Header title={t(`catalog.${type}.title`)} subtitle={t('catalog.reorder.hint')} />}
      footer={<Button label={t('common.actions.done')} variant="primary" onPress={onDone} />}
      renderContent={({ contentStyle }) => (
        <Animated.ScrollView
          ref={scrollViewRef}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={contentStyle}
        >
          <Sortable.Grid
            data={items}
            rowGap={8}
            customHandle
            overDrag="vertical"
            activeItemScale={1.03}
            inactiveItemOpacity={0.7}
            dragActivationDelay={0}
            scrollableRef={scrollViewRef}
            onDragStart={() => haptics.playFeedback('selection')}
            onDragEnd={({ fromIndex, toIndex }) => handleMove(fromIndex, toIndex)}
            renderItem={({ item, index }) => (
              <ReorderRow
                item={item}
                isFirst={index === 0}
                isLast={index === items.length - 1}
                onMove={(offset) => void handleMove(index, index + offset)}
              />
            )}
          />
        </Animated.ScrollView>
      )}
    />
  );
}

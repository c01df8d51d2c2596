import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScreenFrame, type LoadableScreenProps } from './ScreenFrame';

/** A screen whose content is a long, virtualised list. Wrap each item in `CardSegment`. */
export function ListScreen<Item>({
  header,
  footer,
  isLoading,
  isStale,
  ...listProps
}: LoadableScreenProps & FlashListProps<Item>): ReactNode {
  return (
    <ScreenFrame
      header={header}
      footer={footer}
      isLoading={isLoading}
      isStale={isStale}
      renderContent={({ contentStyle, onScroll }) => (
        <FlashList
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
          onScroll={onScroll}
          {...listProps}
        />
      )}
    />
  );
}

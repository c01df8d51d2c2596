import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ReceiptIcon from 'iconsax-react-nativejs/dist/cjs/Receipt1';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Stack';
import type { Receipt } from '../../domain/receipt/Receipt';
import { useClaimRules } from '../../hooks/useClaimRules';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import type { MonthReceipts } from '../../services/receipts/loadReceipts';
import { SPACING } from '../../theme/metrics';
import { NewExpenseButton } from './NewExpenseButton';
import { ReceiptRow } from './ReceiptRow';
import { ReceiptTotalsCard } from './ReceiptTotalsCard';

interface ReceiptListProps extends MonthReceipts {
  listRef: Ref<FlashListRef<Receipt>>;
  banner: ReactNode;
  contentStyle: ViewStyle;
  onScroll: ScrollViewProps['onScroll'];
}

export function ReceiptList({
  month,
  receipts,
  listRef,
  banner,
  contentStyle,
  onScroll,
}: ReceiptListProps): ReactNode {
  const { t } = useLocalization();
  const isArchived = useIsMonthArchived(month);
  const claimRules = useClaimRules(month, receipts[0]?.claimCurrency);
  const newExpenseButton = !isArchived && <NewExpenseButton month={month} />;

  if (receipts.length === 0) {
    return (
      <ScrollView contentContainerStyle={[contentStyle, styles.emptyContent]}>
        {banner}
        <EmptyState
          icon={ReceiptIcon}
          title={t('receipts.list.emptyTitle')}
          message={t(
            isArchived ? 'receipts.list.emptyArchivedMessage' : 'receipts.list.emptyMessage',
          )}
        >
          {newExpenseButton}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      onScroll={onScroll}
      data={receipts}
      keyExtractor={(receipt) => receipt.id}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column style={styles.header}>
          {banner}
          <ReceiptTotalsCard receipts={receipts} currency={claimRules.ratePeriod.currency} />
          {newExpenseButton}
        </Column>
      }
      renderItem={({ item, index }) => (
        <CardSegment index={index} itemCount={receipts.length}>
          <ReceiptRow receipt={item} claimRules={claimRules} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  header: { paddingBottom: SPACING.gap },
});

import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ReceiptThumbnail } from '../../components/receipt/ReceiptThumbnail';
import { getYear } from '../../domain/calendar/IsoMonth';
import { findById } from '../../domain/catalog/Catalog';
import type { Receipt } from '../../domain/receipt/Receipt';
import { suggestClaimedAmount } from '../../domain/receipt/claimedAmount';
import { isReceiptConfirmed } from '../../domain/receipt/isReceiptConfirmed';
import type { NamedClaimRules } from '../../hooks/useClaimRules';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface ReceiptRowProps {
  receipt: Receipt;
  claimRules: NamedClaimRules;
}

function ReceiptDescription({ receipt, claimRules }: ReceiptRowProps): ReactNode {
  const { t, formatDate } = useLocalization();
  const { merchant, date, month, categoryId, imagePath, status } = receipt;
  const isConfirmed = isReceiptConfirmed(receipt, claimRules.ratePeriod.currency);
  const details = [
    date && formatDate(date, getYear(date) === getYear(month) ? 'short' : 'medium'),
    isConfirmed && findById(claimRules.categories, categoryId)?.name,
  ].filter(Boolean);
  return (
    <Column gap={2} isFlexible>
      <AppText variant="bodyStrong" tone={merchant ? undefined : 'neutral'} numberOfLines={2}>
        {merchant || t(isConfirmed ? 'receipts.list.noMerchant' : 'receipts.list.newReceipt')}
      </AppText>
      <Row gap={5} isWrapping>
        {details.length > 0 && (
          <AppText variant="caption" tone="neutral" numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
        )}
        {status === 'pending' && <Badge label={t('receipts.status.pending')} tone="primary" />}
        {status !== 'pending' && !isConfirmed && (
          <Badge label={t('receipts.status.needsReview')} tone="warning" />
        )}
        {imagePath === null && <Badge label={t('receipts.status.noReceipt')} tone="neutral" />}
      </Row>
    </Column>
  );
}

function ReceiptAmounts({ receipt, claimRules }: ReceiptRowProps): ReactNode {
  const { t, formatAmount } = useLocalization();
  const { currency } = claimRules.ratePeriod;
  if (receipt.invoiceAmount === null) {
    return null;
  }
  const invoiceText = formatAmount(receipt.invoiceAmount, receipt.invoiceCurrency ?? currency);
  const claimedAmount =
    receipt.claimCurrency === currency
      ? receipt.claimedAmount
      : suggestClaimedAmount(receipt, claimRules);
  return (
    <Column gap={2} style={styles.amounts}>
      <AppText variant="bodyStrong" align="right" isTabular>
        {claimedAmount === null ? invoiceText : formatAmount(claimedAmount, currency)}
      </AppText>
      {claimedAmount !== null && (
        <AppText variant="caption" tone="neutral" align="right" isTabular>
          {t('receipts.list.ofInvoice', { amount: invoiceText })}
        </AppText>
      )}
    </Column>
  );
}

export const ReceiptRow = memo(function ReceiptRow(props: ReceiptRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: receiptId, imagePath } = props.receipt;
  return (
    <Touchable onPress={() => navigation.navigate('ReceiptReview', { receiptId })}>
      <Row gap={12} style={styles.row}>
        <ReceiptThumbnail imagePath={imagePath} />
        <ReceiptDescription {...props} />
        <ReceiptAmounts {...props} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  amounts: { maxWidth: '42%' },
});

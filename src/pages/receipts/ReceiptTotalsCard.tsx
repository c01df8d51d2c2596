import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import type { CurrencyCode } from '../../domain/money/Cents';
import type { Receipt } from '../../domain/receipt/Receipt';
import { isReceiptConfirmed } from '../../domain/report/isReceiptConfirmed';
import { sumNumbers } from '../../domain/sumNumbers';
import { useLocalization } from '../../hooks/useLocalization';

interface ReceiptTotalsCardProps {
  receipts: Receipt[];
  currency: CurrencyCode;
}

export function ReceiptTotalsCard({ receipts, currency }: ReceiptTotalsCardProps): ReactNode {
  const { t, formatAmount } = useLocalization();
  const confirmedReceipts = receipts.filter((receipt) => isReceiptConfirmed(receipt, currency));
  const claimedTotal = sumNumbers(confirmedReceipts.map((receipt) => receipt.claimedAmount ?? 0));
  const unconfirmedCount = receipts.length - confirmedReceipts.length;
  return (
    <Card accessible>
      <Row justify="space-between" isWrapping>
        <Column gap={0}>
          <AppText variant="caption" tone="neutral">
            {t('receipts.list.claimed')}
          </AppText>
          <AppText variant="headline" isTabular>
            {formatAmount(claimedTotal, currency)}
          </AppText>
        </Column>
        <Column gap={1} align="flex-end">
          <AppText variant="caption" tone="neutral">
            {t('receipts.list.confirmedCount', { count: confirmedReceipts.length })}
          </AppText>
          {unconfirmedCount > 0 && (
            <AppText variant="captionStrong" tone="warning">
              {t('receipts.list.reviewCount', { count: unconfirmedCount })}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { CurrencyCode } from '../../domain/money/Cents';
import type { Receipt } from '../../domain/receipt/Receipt';
import { isReceiptConfirmed } from '../../domain/receipt/isReceiptConfirmed';
import { listUnconfirmedIds } from '../../domain/receipt/listUnconfirmedIds';
import { sumNumbers } from '../../domain/sumNumbers';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTheme } from '../../theme/useTheme';

interface ReceiptTotalsCardProps {
  receipts: Receipt[];
  currency: CurrencyCode;
}

/** While a receipt needs review, a tap on the card opens the first one. */
export function ReceiptTotalsCard({ receipts, currency }: ReceiptTotalsCardProps): ReactNode {
  const { t, formatAmount } = useLocalization();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const confirmedReceipts = receipts.filter((receipt) => isReceiptConfirmed(receipt, currency));
  const claimedTotal = sumNumbers(confirmedReceipts.map((receipt) => receipt.claimedAmount ?? 0));
  const unconfirmedIds = listUnconfirmedIds(receipts, currency);
  const [receiptId] = unconfirmedIds;
  const card = (
    <Card>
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
          {unconfirmedIds.length > 0 && (
            <Row gap={2}>
              <AppText variant="captionStrong" tone="warning">
                {t('receipts.list.reviewCount', { count: unconfirmedIds.length })}
              </AppText>
              <ArrowRight2 size={14} color={colors.tones.warning.foreground} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
  if (!receiptId) {
    return card;
  }
  return (
    <Touchable onPress={() => navigation.navigate('ReceiptReview', { receiptId })}>
      {card}
    </Touchable>
  );
}

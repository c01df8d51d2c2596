import type { ReactNode } from 'react';
import type { CurrencyCode } from '../../../domain/money/Cents';
import type { ReportReceipt } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ReportRow } from './ReportRow';

interface ReportReceiptRowProps {
  receipt: ReportReceipt;
  /** The currency of the report. */
  currency: CurrencyCode;
}

export function ReportReceiptRow({ receipt, currency }: ReportReceiptRowProps): ReactNode {
  const { t, formatAmount, formatDate } = useLocalization();
  const navigation = useAppNavigation();
  const { number, status, date } = receipt;
  const claimedText = formatAmount(receipt.claimedAmount ?? 0, currency);
  const invoiceText = formatAmount(receipt.invoiceAmount ?? 0, receipt.invoiceCurrency);
  const valueCaption =
    invoiceText === claimedText ? undefined : t('receipts.list.ofInvoice', { amount: invoiceText });
  // An unconfirmed receipt shows no amount, so that the listed amounts add up to the total.
  const statusProps =
    status === 'confirmed'
      ? { value: claimedText, valueCaption }
      : {
          valueCaption: t('preview.notCounted'),
          badgeLabel: t(`receipts.status.${status}`),
        };
  return (
    <ReportRow
      {...statusProps}
      tile={{ number, label: String(number), tone: status === 'confirmed' ? 'neutral' : 'warning' }}
      title={receipt.merchant || t('receipts.list.noMerchant')}
      details={[
        date && formatDate(date, 'medium'),
        receipt.categoryName,
        receipt.imagePath === null && t('receipts.status.noReceipt'),
      ]}
      onPress={() => navigation.navigate('ReceiptReview', { receiptId: receipt.id })}
    />
  );
}

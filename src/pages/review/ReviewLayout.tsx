import MoneyChange from 'iconsax-react-nativejs/dist/cjs/MoneyChange';
import ReceiptSearch from 'iconsax-react-nativejs/dist/cjs/ReceiptSearch';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import { useState, type ReactNode } from 'react';
import { ArchivedMonthBanner } from '../../components/ArchivedMonthBanner';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Stack';
import { TextButton } from '../../components/TextButton';
import { Screen } from '../../components/screen/Screen';
import type { ScreenChromeProps } from '../../components/screen/ScreenFrame';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { retryRecognition } from '../../services/receipts/retryRecognition';
import { ClaimCard } from './ClaimCard';
import { DuplicateBanner } from './DuplicateBanner';
import { InvoiceCard } from './InvoiceCard';
import { InvoiceCurrencyPicker } from './InvoiceCurrencyPicker';
import { MoveMonthBanner } from './MoveMonthBanner';
import { ReceiptFileCard } from './ReceiptFileCard';
import type { ReviewForm } from './useReviewForm';

interface ReviewLayoutProps extends ScreenChromeProps {
  form: ReviewForm;
  onMove: (month: IsoMonth) => void;
}

/** The content that the review of a stored receipt and a new expense share. */
export function ReviewLayout({ form, onMove, ...chromeProps }: ReviewLayoutProps): ReactNode {
  const { t } = useLocalization();
  const requestRecognition = useService(retryRecognition);
  const [isCurrencyPickerOpen, setIsCurrencyPickerOpen] = useState(false);
  const { receipt, values, isReadOnly } = form;
  const canRetry = receipt.status === 'needsReview' && receipt.imagePath !== null && !isReadOnly;
  const isUnrecognized = !receipt.merchant && !receipt.date && receipt.invoiceAmount === null;
  const handleRetry = (): void => void requestRecognition(receipt.id);

  if (isCurrencyPickerOpen) {
    return <InvoiceCurrencyPicker form={form} onClose={() => setIsCurrencyPickerOpen(false)} />;
  }
  return (
    <Screen {...chromeProps}>
      <ArchivedMonthBanner month={receipt.month} />
      <ReceiptFileCard form={form} />
      {canRetry && isUnrecognized && (
        <Banner
          icon={ReceiptSearch}
          title={t('receipts.review.nothingRead')}
          message={t('receipts.review.nothingReadMessage')}
          actionLabel={t('receipts.review.retry')}
          onPress={handleRetry}
        />
      )}
      {!isReadOnly && (!form.isConfirmed || form.isDirty) && <DuplicateBanner form={form} />}
      {!isReadOnly && <MoveMonthBanner form={form} onMove={onMove} />}
      <InvoiceCard form={form} />
      <ClaimCard form={form} />
      {!isReadOnly && (
        <Row justify="space-evenly" isWrapping>
          <TextButton
            icon={MoneyChange}
            label={t('receipts.review.changeCurrency', { currency: values.invoiceCurrency })}
            onPress={() => setIsCurrencyPickerOpen(true)}
          />
          {canRetry && !isUnrecognized && (
            <TextButton icon={Refresh} label={t('receipts.review.retry')} onPress={handleRetry} />
          )}
        </Row>
      )}
    </Screen>
  );
}

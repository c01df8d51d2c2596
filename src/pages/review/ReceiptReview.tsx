import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { BackHeader } from '../../components/screen/BackHeader';
import type { Receipt } from '../../domain/receipt/Receipt';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { ReviewLayout } from './ReviewLayout';
import { useRemainingReceiptIds } from './useRemainingReceiptIds';
import { useReviewActions } from './useReviewActions';
import { useReviewForm } from './useReviewForm';

interface ReceiptReviewProps {
  receipt: Receipt;
  reviewedCount: number;
  /** `nextReceiptId` is `undefined` when the review is over. */
  onFinish: (nextReceiptId: string | undefined) => void;
}

const DOUBLE_TAP_INTERVAL_MS = 400;

export function ReceiptReview({ receipt, reviewedCount, onFinish }: ReceiptReviewProps): ReactNode {
  const { t, formatMonth } = useLocalization();
  const form = useReviewForm(receipt);
  const remainingIds = useRemainingReceiptIds(receipt);
  const [wasConfirmed] = useState(form.isConfirmed);
  const { handleConfirm, handleDelete, handleMove } = useReviewActions(
    form,
    wasConfirmed ? undefined : remainingIds[0],
    onFinish,
  );

  // A double tap on the previous receipt's Confirm must not confirm this one unseen.
  const [isConfirmBlocked, setIsConfirmBlocked] = useState(reviewedCount > 0);
  useEffect(() => {
    if (isConfirmBlocked) {
      const timeout = setTimeout(() => setIsConfirmBlocked(false), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timeout);
    }
  }, [isConfirmBlocked]);

  const position = reviewedCount + 1;
  const subtitle = wasConfirmed
    ? capitalizeFirstLetter(formatMonth(receipt.month, 'withYear'))
    : t('receipts.review.position', { position, total: position + remainingIds.length });
  return (
    <ReviewLayout
      form={form}
      onMove={handleMove}
      header={
        <BackHeader
          title={t(wasConfirmed ? 'receipts.review.receiptTitle' : 'receipts.review.title')}
          subtitle={subtitle}
        >
          {!form.isReadOnly && (
            <IconButton
              icon={Trash}
              tone="danger"
              label={t('receipts.delete.action')}
              onPress={handleDelete}
            />
          )}
        </BackHeader>
      }
      footer={
        !form.isReadOnly && (
          <Button
            label={t(wasConfirmed ? 'common.actions.save' : 'common.actions.confirm')}
            icon={TickCircle}
            variant="primary"
            isDisabled={isConfirmBlocked}
            onPress={handleConfirm}
          />
        )
      }
    />
  );
}

import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { confirmReceipt } from '../../services/receipts/confirmReceipt';
import { deleteReceipt } from '../../services/receipts/deleteReceipt';
import { moveReceipt } from '../../services/receipts/moveReceipt';
import type { ReviewForm } from './useReviewForm';

interface ReviewActions {
  handleConfirm(): Promise<void>;
  handleDelete(): Promise<void>;
  handleMove(month: IsoMonth): Promise<void>;
}

/** `onFinish` is called after the receipt has been confirmed or deleted. */
export function useReviewActions(
  form: ReviewForm,
  nextReceiptId: string | undefined,
  onFinish: (nextReceiptId: string | undefined) => void,
): ReviewActions {
  const { t, formatMonth } = useLocalization();
  const { confirmAction } = useDialogs();
  const showToast = useToast();
  const saveReceipt = useService(confirmReceipt);
  const removeReceipt = useService(deleteReceipt);
  const changeMonth = useService(moveReceipt);
  const allowRemoval = useDiscardConfirmation(form.isDirty);
  const receiptId = form.receipt.id;

  function finishReview(message: string): void {
    // A toast would cover the next receipt's claimed amount.
    if (!nextReceiptId) {
      showToast({ kind: 'success', message });
    }
    allowRemoval();
    onFinish(nextReceiptId);
  }

  return {
    async handleConfirm() {
      const fields = form.validateForm();
      if (fields && (await saveReceipt(receiptId, fields)).isSuccess) {
        finishReview(t('receipts.review.confirmed'));
      }
    },
    async handleDelete() {
      const isConfirmed = await confirmAction({
        title: t('receipts.delete.title'),
        message: t('receipts.delete.message'),
        confirmLabel: t('common.actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed && (await removeReceipt(receiptId)).isSuccess) {
        finishReview(t('receipts.delete.done'));
      }
    },
    async handleMove(month) {
      if ((await changeMonth(receiptId, month)).isSuccess) {
        const message = t('receipts.move.done', { month: formatMonth(month, 'withYear') });
        showToast({ kind: 'success', message });
      }
    },
  };
}

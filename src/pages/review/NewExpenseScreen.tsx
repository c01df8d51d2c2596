import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/screen/BackHeader';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { createEmptyReceipt } from '../../domain/receipt/createEmptyReceipt';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import type { ScreenProps } from '../../navigation/RootParamList';
import { selectToday } from '../../redux/slices/calendarSlice';
import { confirmExpense } from '../../services/receipts/confirmReceipt';
import { ReviewLayout } from './ReviewLayout';
import { useReviewForm } from './useReviewForm';

/** An expense without a receipt. Nothing is stored until the user confirms it. */
export function NewExpenseScreen({ route, navigation }: ScreenProps<'NewExpense'>): ReactNode {
  const { t, formatMonth } = useLocalization();
  const { cryptography } = useAdapters();
  const today = useAppSelector(selectToday);
  const showToast = useToast();
  const saveExpense = useService(confirmExpense);
  const [expense, setExpense] = useState(() => ({
    ...createEmptyReceipt(cryptography.createUuid(), route.params.month),
    date: getMonth(today) === route.params.month ? today : null,
  }));
  const form = useReviewForm(expense);
  const allowRemoval = useDiscardConfirmation(form.isDirty);

  async function handleConfirm(): Promise<void> {
    const fields = form.validateForm();
    if (fields && (await saveExpense(expense, fields)).isSuccess && navigation.isFocused()) {
      showToast({ kind: 'success', message: t('receipts.review.expenseAdded') });
      allowRemoval();
      navigation.goBack();
    }
  }

  return (
    <ReviewLayout
      form={form}
      onMove={(month) => setExpense({ ...expense, month })}
      header={
        <BackHeader
          title={t('receipts.review.expenseTitle')}
          subtitle={capitalizeFirstLetter(formatMonth(expense.month, 'withYear'))}
        />
      }
      footer={
        <Button
          label={t('common.actions.confirm')}
          icon={TickCircle}
          variant="primary"
          onPress={handleConfirm}
        />
      }
    />
  );
}

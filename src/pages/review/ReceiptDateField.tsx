import { useState, type ReactNode } from 'react';
import { DateTimeDialog } from '../../components/form/DateTimeDialog';
import { PickerField } from '../../components/form/PickerField';
import { toIsoDate, toLocalDate, type IsoDate } from '../../domain/calendar/IsoDate';
import { getFirstDate, getMonth } from '../../domain/calendar/IsoMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../redux/slices/calendarSlice';
import { SuggestionMark } from './SuggestionMark';
import type { ReviewForm } from './useReviewForm';

/** A longer date would wrap in this half-width field. */
const MAX_DATE_LENGTH = 11;

export function ReceiptDateField({ form }: { form: ReviewForm }): ReactNode {
  const { t, formatDate } = useLocalization();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { date } = form.values;
  const { month } = form.receipt;
  const defaultDate = getMonth(today) === month ? today : getFirstDate(month);

  function formatFieldDate(value: IsoDate): string {
    const text = formatDate(value, 'medium');
    return text.length > MAX_DATE_LENGTH ? formatDate(value, 'numeric') : text;
  }

  function handleResult(selectedDate: Date | null): void {
    setIsPickerOpen(false);
    if (selectedDate) {
      form.changeValues({ date: toIsoDate(selectedDate) });
    }
  }

  return (
    <>
      <PickerField
        label={t('receipts.review.date')}
        text={date && formatFieldDate(date)}
        placeholder={t(
          form.isRecognizing ? 'receipts.status.pending' : 'receipts.review.datePlaceholder',
        )}
        error={form.getError('date')}
        accessory={form.isSuggested('date') && <SuggestionMark />}
        isDisabled={form.isReadOnly}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={t('receipts.review.date')}
          mode="date"
          initialValue={toLocalDate(date ?? defaultDate)}
          onResult={handleResult}
        />
      )}
    </>
  );
}

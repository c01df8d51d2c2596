import { useState, type ReactNode } from 'react';
import { DateTimeDialog } from '../../components/form/DateTimeDialog';
import { PickerField } from '../../components/form/PickerField';
import { toIsoDate, toLocalDate } from '../../domain/calendar/IsoDate';
import { getFirstDate, getMonth } from '../../domain/calendar/IsoMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../redux/slices/calendarSlice';
import { SuggestionMark } from './SuggestionMark';
import type { ReviewForm } from './useReviewForm';

/** A longer date would wrap in this half-width field. */
const MAX_DATE_LENGTH = 12;
const LONGEST_DATE = '2000-09-28';

export function ReceiptDateField({ form }: { form: ReviewForm }): ReactNode {
  const { t, formatDate } = useLocalization();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { date } = form.values;
  const { month } = form.receipt;
  const fitsMonthName = formatDate(LONGEST_DATE, 'medium').length <= MAX_DATE_LENGTH;
  const defaultDate = getMonth(today) === month ? today : getFirstDate(month);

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
        text={date && formatDate(date, fitsMonthName ? 'medium' : 'numeric')}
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

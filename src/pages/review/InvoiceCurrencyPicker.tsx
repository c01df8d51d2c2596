import type { ReactNode } from 'react';
import { CurrencyListScreen } from '../../components/pickers/CurrencyListScreen';
import { BackHeader } from '../../components/screen/BackHeader';
import type { CurrencyCode } from '../../domain/money/Cents';
import { useBackButton } from '../../hooks/useBackButton';
import { useLocalization } from '../../hooks/useLocalization';
import type { ReviewForm } from './useReviewForm';

interface InvoiceCurrencyPickerProps {
  form: ReviewForm;
  onClose: () => void;
}

export function InvoiceCurrencyPicker({ form, onClose }: InvoiceCurrencyPickerProps): ReactNode {
  const { t } = useLocalization();
  useBackButton(true, onClose);

  function handleChange(invoiceCurrency: CurrencyCode): void {
    form.changeValues({ invoiceCurrency });
    onClose();
  }

  return (
    <CurrencyListScreen
      header={<BackHeader title={t('receipts.review.invoiceCurrency')} onBack={onClose} />}
      value={form.values.invoiceCurrency}
      onChange={handleChange}
    />
  );
}

import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { CurrencyListScreen } from '../../components/pickers/CurrencyListScreen';
import { Header } from '../../components/screen/Header';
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
      header={
        <Header
          title={t('receipts.review.invoiceCurrency')}
          leading={
            <IconButton icon={ArrowLeft2} label={t('common.actions.back')} onPress={onClose} />
          }
        />
      }
      value={form.values.invoiceCurrency}
      onChange={handleChange}
    />
  );
}

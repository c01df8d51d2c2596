import Copy from 'iconsax-react-nativejs/dist/cjs/Copy';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { readAmount } from '../../components/form/readInputValues';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getQueryData } from '../../redux/getQueryData';
import { useDuplicateReceiptQuery } from '../../redux/queries/receiptQueries';
import type { ReviewForm } from './useReviewForm';

/** Warns about another receipt that matches the values on screen, and opens it on a tap. */
export function DuplicateBanner({ form }: { form: ReviewForm }): ReactNode {
  const { t, formatMonth } = useLocalization();
  const navigation = useAppNavigation();
  const match = getQueryData(
    useDuplicateReceiptQuery({
      id: form.receipt.id,
      fileHash: form.receipt.fileHash,
      date: form.values.date,
      invoiceAmount: readAmount(form.values.invoiceText),
    }),
  );
  if (!match) {
    return null;
  }
  const month = formatMonth(match.receipt.month, 'withYear');
  return (
    <Banner
      icon={Copy}
      title={t('receipts.duplicate.title')}
      message={t(`receipts.duplicate.${match.reason}`, { month })}
      onPress={() => navigation.push('ReceiptReview', { receiptId: match.receipt.id })}
    />
  );
}

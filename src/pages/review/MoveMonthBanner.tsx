import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { getMonth, type IsoMonth } from '../../domain/calendar/IsoMonth';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import type { ReviewForm } from './useReviewForm';

interface MoveMonthBannerProps {
  form: ReviewForm;
  onMove: (month: IsoMonth) => void;
}

/** Offers to claim the receipt in the month of its date, when that is another open month. */
export function MoveMonthBanner({ form, onMove }: MoveMonthBannerProps): ReactNode {
  const { t, formatMonth } = useLocalization();
  const claimMonth = form.receipt.month;
  const dateMonth = form.values.date === null ? claimMonth : getMonth(form.values.date);
  if (useIsMonthArchived(dateMonth) || dateMonth === claimMonth) {
    return null;
  }
  return (
    <Banner
      tone="leave"
      icon={Calendar}
      title={t('receipts.move.title', { month: formatMonth(claimMonth, 'withYear') })}
      actionLabel={t('receipts.move.action', { month: formatMonth(dateMonth, 'withYear') })}
      onPress={() => onMove(dateMonth)}
    />
  );
}

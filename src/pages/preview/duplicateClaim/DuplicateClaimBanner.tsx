import Copy from 'iconsax-react-nativejs/dist/cjs/Copy';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import { useIsMonthArchived } from '../../../hooks/useIsMonthArchived';
import { useIsTabHidden } from '../../../hooks/useIsTabHidden';
import { useLocalization } from '../../../hooks/useLocalization';
import { getQueryData } from '../../../redux/getQueryData';
import { useDuplicateClaimQuery } from '../../../redux/queries/reportQueries';
import { DuplicateClaimSheet } from './DuplicateClaimSheet';

/** Explains why the report of `month` omits a receipt. It renders nothing when it omits none. */
export function DuplicateClaimBanner({ month }: { month: IsoMonth }): ReactNode {
  const { t, formatMonth } = useLocalization();
  const isArchived = useIsMonthArchived(month);
  const query = useDuplicateClaimQuery({ month, isArchived }, { skip: useIsTabHidden() });
  // `data` holds the previous month's claim while that of `month` loads.
  const claim = getQueryData({ ...query, data: query.currentData });
  const [openReceiptId, setOpenReceiptId] = useState<string | null>(null);
  if (!claim) {
    return null;
  }
  const title = t('preview.duplicateClaim.title', { month: formatMonth(claim.month, 'withYear') });
  if (isArchived) {
    return (
      <Banner icon={Copy} title={title} message={t('preview.duplicateClaim.archivedMessage')} />
    );
  }
  return (
    <>
      <Banner
        icon={Copy}
        title={title}
        message={t('preview.duplicateClaim.message')}
        actionLabel={t('preview.duplicateClaim.action')}
        onPress={() => setOpenReceiptId(claim.receiptId)}
      />
      <DuplicateClaimSheet
        isOpen={openReceiptId === claim.receiptId}
        month={month}
        claim={claim}
        onClose={() => setOpenReceiptId(null)}
      />
    </>
  );
}

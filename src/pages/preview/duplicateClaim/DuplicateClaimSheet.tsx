import Lock1 from 'iconsax-react-nativejs/dist/cjs/Lock1';
import Unlock from 'iconsax-react-nativejs/dist/cjs/Unlock';
import type { ReactNode } from 'react';
import { DividedList } from '../../../components/DividedList';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import type { ArchivedClaim } from '../../../domain/archive/MonthArchive';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import { useLocalization } from '../../../hooks/useLocalization';
import { useReopenMonth } from '../../../hooks/useReopenMonth';
import { useService } from '../../../hooks/useService';
import { getQueryData } from '../../../redux/getQueryData';
import { useReceiptQuery } from '../../../redux/queries/receiptQueries';
import { keepArchivedClaim } from '../../../services/report/duplicateClaims';

interface DuplicateClaimSheetProps {
  isOpen: boolean;
  /** The open month to which the receipt was moved. */
  month: IsoMonth;
  claim: ArchivedClaim;
  onClose: () => void;
}

/** Lets the user choose in which of two months a receipt counts. */
export function DuplicateClaimSheet({
  isOpen,
  month,
  claim,
  onClose,
}: DuplicateClaimSheetProps): ReactNode {
  const { t, formatDate, formatMonth } = useLocalization();
  const receipt = getQueryData(useReceiptQuery(claim.receiptId));
  const keepClaim = useService(keepArchivedClaim);
  const reopenMonth = useReopenMonth(claim.month);
  const archivedMonthName = formatMonth(claim.month, 'withYear');
  const subtitleParts = [receipt?.merchant, receipt?.date && formatDate(receipt.date, 'medium')];

  async function handleKeep(): Promise<void> {
    onClose();
    await keepClaim(claim.receiptId);
  }

  async function handleMove(): Promise<void> {
    onClose();
    await reopenMonth();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('preview.duplicateClaim.action')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <DividedList>
        <ListRow
          icon={Lock1}
          title={t('preview.duplicateClaim.keep', { month: archivedMonthName })}
          subtitle={t('preview.duplicateClaim.keepHint')}
          onPress={handleKeep}
        />
        <ListRow
          icon={Unlock}
          title={t('receipts.move.action', { month: formatMonth(month, 'withYear') })}
          subtitle={t('preview.duplicateClaim.moveHint', { month: archivedMonthName })}
          onPress={handleMove}
        />
      </DividedList>
    </Sheet>
  );
}

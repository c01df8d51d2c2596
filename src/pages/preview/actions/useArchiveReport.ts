import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import type { RunningOperation } from '../../../hooks/useProgress';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { archiveMonth } from '../../../services/archives/archiveMonth';
import { useZipService } from './useZipService';

/** Returns a function that archives `report`, asking first when days are unchecked. */
export function useArchiveReport(
  report: MonthlyReport,
): [archiveReport: () => Promise<void>, runningOperation: RunningOperation | null] {
  const { t } = useLocalization();
  const { haptics } = useAdapters();
  const { confirmAction } = useDialogs();
  const navigation = useAppNavigation();
  const [storeArchive, runningOperation] = useZipService(archiveMonth, report);

  async function confirmUncheckedDays(): Promise<boolean> {
    const { uncheckedDates, unconfirmedReceiptIds } = report.warnings;
    // An unconfirmed receipt blocks the archive whatever the user would answer.
    if (uncheckedDates.length === 0 || unconfirmedReceiptIds.length > 0) {
      return true;
    }
    return confirmAction({
      title: t('preview.archive.uncheckedTitle', { count: uncheckedDates.length }),
      message: t('preview.archive.uncheckedMessage'),
      confirmLabel: t('preview.archive.confirm'),
    });
  }

  async function offerBackup(): Promise<void> {
    const isAccepted = await confirmAction({
      title: t('preview.backup.title'),
      message: t('preview.backup.message'),
      confirmLabel: t('preview.backup.confirm'),
      cancelLabel: t('preview.notNow'),
    });
    if (isAccepted) {
      navigation.navigate('Data');
    }
  }

  async function archiveReport(): Promise<void> {
    if ((await confirmUncheckedDays()) && (await storeArchive()).isSuccess) {
      haptics.playFeedback('success');
      await offerBackup();
    }
  }

  return [archiveReport, runningOperation];
}

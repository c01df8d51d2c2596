import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import type { RunningOperation } from '../../../hooks/useProgress';
import { useService } from '../../../hooks/useService';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { archiveMonth } from '../../../services/archives/archiveMonth';
import { loadMonthlyReport } from '../../../services/report/loadMonthlyReport';
import { useZipService } from './useZipService';

/** Returns a function that archives `month`, asking first when days are unchecked. */
export function useArchiveReport(
  month: IsoMonth,
): [archiveReport: () => Promise<void>, runningOperation: RunningOperation | null] {
  const { t } = useLocalization();
  const { haptics } = useAdapters();
  const { confirmAction } = useDialogs();
  const navigation = useAppNavigation();
  const loadReport = useService(loadMonthlyReport);
  const [storeArchive, runningOperation] = useZipService(archiveMonth, month);

  async function confirmUncheckedDays(): Promise<boolean> {
    // The report on screen may still be reloading after an edit.
    const result = await loadReport(month);
    if (!result.isSuccess) {
      return false;
    }
    const { uncheckedDates, unconfirmedReceiptIds } = result.value.warnings;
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

import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import type { RunningOperation } from '../../../hooks/useProgress';
import { useService } from '../../../hooks/useService';
import type { ServiceContext } from '../../../services/ServiceContext';
import { exportMonth } from '../../../services/export/exportMonth';
import { useZipService } from './useZipService';

function shareZip({ adapters }: ServiceContext, zipUri: string): Promise<void> {
  return adapters.sharing.shareFile(zipUri, 'zip');
}

/** Returns a function that builds the ZIP of `report` and then opens the share sheet. */
export function useExportReport(
  report: MonthlyReport,
): [exportReport: () => Promise<void>, runningOperation: RunningOperation | null] {
  const [buildZip, runningOperation] = useZipService(exportMonth, report);
  const openShareSheet = useService(shareZip);

  async function exportReport(): Promise<void> {
    const result = await buildZip();
    if (result.isSuccess) {
      await openShareSheet(result.value);
    }
  }

  return [exportReport, runningOperation];
}

import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import type { RunningOperation } from '../../../hooks/useProgress';
import { useService } from '../../../hooks/useService';
import type { ServiceContext } from '../../../services/ServiceContext';
import { exportMonth } from '../../../services/export/exportMonth';
import { useZipService } from './useZipService';

function shareZip({ adapters }: ServiceContext, zipUri: string): Promise<void> {
  return adapters.sharing.shareFile(zipUri, 'zip');
}

/** Returns a function that builds the ZIP of `month` and then opens the share sheet. */
export function useExportReport(
  month: IsoMonth,
): [exportReport: () => Promise<void>, runningOperation: RunningOperation | null] {
  const [buildZip, runningOperation] = useZipService(exportMonth, month);
  const openShareSheet = useService(shareZip);

  async function exportReport(): Promise<void> {
    const result = await buildZip();
    if (result.isSuccess) {
      await openShareSheet(result.value);
    }
  }

  return [exportReport, runningOperation];
}

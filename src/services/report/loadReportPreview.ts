import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { hasMessageKey } from '../LocalizedError';
import type { ServiceContext } from '../ServiceContext';
import { hasChangedSinceArchive } from '../archives/hasChangedSinceArchive';
import { loadMonthlyReport } from './loadMonthlyReport';

export interface ReportPreview {
  report: MonthlyReport;
  /** Whether `report` is a snapshot that lacks a later edit. */
  isOutdated: boolean;
}

/** Returns `null` when a newer version of the app archived `month` in an unknown format. */
export async function loadReportPreview(
  context: ServiceContext,
  month: IsoMonth,
): Promise<ReportPreview | null> {
  try {
    return {
      report: await loadMonthlyReport(context, month),
      isOutdated: await hasChangedSinceArchive(context, month),
    };
  } catch (error) {
    if (hasMessageKey(error, 'export.errors.unsupportedSnapshot')) {
      return null;
    }
    throw error;
  }
}

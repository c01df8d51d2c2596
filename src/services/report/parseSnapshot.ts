import type { MonthArchive } from '../../domain/archive/MonthArchive';
import { REPORT_SCHEMA_VERSION, type MonthlyReport } from '../../domain/report/MonthlyReport';
import { LocalizedError } from '../LocalizedError';

export function parseSnapshot(archive: MonthArchive): MonthlyReport {
  const report = JSON.parse(archive.snapshotJson) as MonthlyReport;
  if (report.schemaVersion !== REPORT_SCHEMA_VERSION) {
    throw new LocalizedError('export.errors.unsupportedSnapshot');
  }
  return report;
}

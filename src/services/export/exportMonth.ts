import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { findClosedArchive } from '../../infrastructure/database/repositories/archiveRepository';
import { hasMessageKey } from '../LocalizedError';
import type { ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import { createFileAtomically } from '../files/createFileAtomically';
import { EXPORTS_DIRECTORY } from '../files/createTemporaryUri';
import { loadMonthlyReport } from '../report/loadMonthlyReport';
import { getZipFileName } from './exportFileNames';
import { writeReportZip } from './writeReportZip';

async function findStoredZipUri(
  { database, adapters: { fileStorage } }: ServiceContext,
  { month, receipts }: MonthlyReport,
): Promise<string | null> {
  const archive = await database.read((session) => findClosedArchive(session, month));
  // The stored ZIP would claim a receipt that the report omits as a duplicate.
  if (!archive?.zipPath || archive.receiptIds.length > receipts.length) {
    return null;
  }
  const uri = fileStorage.getDocumentUri(archive.zipPath);
  return (await fileStorage.getFileSize(uri)) ? uri : null;
}

/**
 * Builds the ZIP of `month` in the cache and returns its URI. An archived month is rebuilt from
 * its snapshot. No record is written. When a receipt blocks the export, the `LocalizedError` holds
 * its id in `values.receiptId`.
 */
export async function exportMonth(
  context: ServiceContext,
  month: IsoMonth,
  options: ProgressOptions = {},
): Promise<string> {
  const { fileStorage } = context.adapters;
  const report = await loadMonthlyReport(context, month);
  const zipUri = fileStorage.getCacheUri(`${EXPORTS_DIRECTORY}/${getZipFileName(report)}`);
  try {
    await writeReportZip(context, report, zipUri, options);
  } catch (error) {
    if (!hasMessageKey(error, 'export.errors.missingFile')) {
      throw error;
    }
    // The ZIP stored with an archive still contains a receipt whose own file is lost.
    const storedZipUri = await findStoredZipUri(context, report);
    if (!storedZipUri) {
      throw error;
    }
    await createFileAtomically(context.adapters, zipUri, (temporaryUri) =>
      fileStorage.copyFile(storedZipUri, temporaryUri),
    );
  }
  return zipUri;
}

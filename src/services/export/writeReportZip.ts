import { listReceiptPaths, type MonthlyReport } from '../../domain/report/MonthlyReport';
import { sumNumbers } from '../../domain/sumNumbers';
import type { Localization } from '../../i18n/createLocalization';
import { LocalizedError } from '../LocalizedError';
import { throwIfCancelled, type ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import { createFileAtomically } from '../files/createFileAtomically';
import { discardFile } from '../files/discardFile';
import { loadLocalization } from '../preferences/preferences';
import { downloadMissingFiles } from '../sync/downloadMissingFiles';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { buildReportCsv } from './buildReportCsv';
import { listReceiptEntries } from './listReceiptEntries';
import { buildReportHtml } from './pdf/buildReportHtml';
import { getPageSize } from './pdf/pageLayout';
import { writeZip, type ZipEntry } from './writeZip';

/** The PDF and the CSV. */
const REPORT_FILE_COUNT = 2;

function assertReceiptsConfirmed({ warnings }: MonthlyReport): void {
  const [receiptId] = warnings.unconfirmedReceiptIds;
  if (receiptId !== undefined) {
    const count = warnings.unconfirmedReceiptIds.length;
    throw new LocalizedError('export.errors.unconfirmedReceipts', { receiptId, count });
  }
}

async function renderReportPdf(
  { adapters }: ServiceContext,
  report: MonthlyReport,
  localization: Localization,
): Promise<Uint8Array> {
  const pageSize = getPageSize(adapters.localeProvider.getDeviceLocale().regionCode);
  const html = buildReportHtml(report, localization, pageSize);
  const pdfUri = await adapters.pdfRenderer.renderPdf(html, pageSize);
  try {
    return await adapters.fileStorage.readBytes(pdfUri);
  } finally {
    await discardFile(adapters, pdfUri);
  }
}

/** Writes the PDF, the CSV and the receipts of `report`. A failure leaves `zipUri` unchanged. */
export async function writeReportZip(
  context: ServiceContext,
  report: MonthlyReport,
  zipUri: string,
  options: ProgressOptions,
): Promise<void> {
  const { fileStorage, clock } = context.adapters;
  assertReceiptsConfirmed(report);
  const receiptPaths = listReceiptPaths(report);
  options.onProgress?.({ completedCount: 0, totalCount: REPORT_FILE_COUNT + receiptPaths.length });
  await downloadMissingFiles(context, receiptPaths, options);
  const localization = await loadLocalization(context);
  const receiptEntries = await listReceiptEntries(context, report, localization);
  const receiptByteCount = sumNumbers(receiptEntries.map((entry) => entry.byteCount));
  if (receiptByteCount > (await fileStorage.getFreeByteCount())) {
    throw new LocalizedError('common.errors.storageFull');
  }
  const entries: ZipEntry[] = [
    { name: 'report.pdf', readBytes: () => renderReportPdf(context, report, localization) },
    {
      name: 'report.csv',
      readBytes: async () => new TextEncoder().encode(buildReportCsv(report, localization)),
    },
    ...receiptEntries,
  ];
  await yieldToEventLoop();
  throwIfCancelled(options.signal);

  await createFileAtomically(context.adapters, zipUri, async (temporaryUri) => {
    const writer = await fileStorage.openWriter(temporaryUri);
    try {
      await writeZip(writer, entries, clock.getCurrentTime(), options);
    } finally {
      await writer.close();
    }
  });
}

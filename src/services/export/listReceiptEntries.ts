import { STORED_FILE_PATH } from '../../domain/records/storedFilePaths';
import type { MonthlyReport, ReportReceipt } from '../../domain/report/MonthlyReport';
import type { Localization } from '../../i18n/createLocalization';
import { LocalizedError } from '../LocalizedError';
import type { ServiceContext } from '../ServiceContext';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { getReceiptEntryName } from './exportFileNames';
import type { ZipEntry } from './writeZip';

/** `getFileSize` blocks on a phone. */
const RECEIPTS_PER_YIELD = 50;

interface ReceiptEntry extends ZipEntry {
  byteCount: number;
}

function createMissingFileError(
  { id, merchant, date, invoiceAmount, invoiceCurrency }: ReportReceipt,
  { formatAmount, formatDate }: Localization,
): LocalizedError {
  const identifiers = [
    merchant,
    date && formatDate(date, 'numeric'),
    formatAmount(invoiceAmount ?? 0, invoiceCurrency),
  ];
  return new LocalizedError('export.errors.missingFile', {
    receiptId: id,
    receipt: identifiers.filter(Boolean).join(' · '),
  });
}

/** Returns a ZIP entry for each receipt that has a file, and rejects when a file is missing. */
export async function listReceiptEntries(
  { adapters: { fileStorage } }: ServiceContext,
  report: MonthlyReport,
  localization: Localization,
): Promise<ReceiptEntry[]> {
  const entries: ReceiptEntry[] = [];
  for (const receipt of report.receipts) {
    if (receipt.number % RECEIPTS_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
    if (receipt.imagePath === null) {
      continue;
    }
    const uri = fileStorage.getDocumentUri(receipt.imagePath);
    // A snapshot from a backup file could name any file of the app.
    const byteCount =
      STORED_FILE_PATH.test(receipt.imagePath) && (await fileStorage.getFileSize(uri));
    if (!byteCount) {
      throw createMissingFileError(receipt, localization);
    }
    const name = getReceiptEntryName(receipt, report);
    entries.push({ name, byteCount, readBytes: () => fileStorage.readBytes(uri) });
  }
  return entries;
}

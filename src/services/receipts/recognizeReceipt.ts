import { toIsoDate } from '../../domain/calendar/IsoDate';
import { applySuggestion } from '../../domain/receipt/applySuggestion';
import { isPdfPath } from '../../domain/receipt/receiptFiles';
import { joinFragmentsIntoRows } from '../../domain/recognition/layout/joinFragmentsIntoRows';
import { suggestReceiptFields } from '../../domain/recognition/suggestReceiptFields';
import { findRecord } from '../../infrastructure/database/readRecords';
import { listArchivedMonths } from '../../infrastructure/database/repositories/archiveRepository';
import type { PendingReceipt } from '../../infrastructure/database/repositories/receiptRepository';
import { saveRecord, toAutomaticWrite } from '../../infrastructure/database/writeRecords';
import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';
import type { ServiceContext } from '../ServiceContext';
import { loadPreferences } from '../preferences/preferences';
import { listActiveRules } from './correctionRules';
import { readClaimRules } from './readClaimRules';

interface FileContent {
  lines: string[];
  qrCodes: string[];
}

/** A reader that fails counts as having found nothing, so the other one's result is still used. */
async function readFileContent(
  { recognizer, fileStorage, crashReporter }: DeviceAdapters,
  imagePath: string | null,
): Promise<FileContent> {
  function handleFailure(error: unknown): never[] {
    crashReporter.captureError(error);
    return [];
  }

  if (imagePath === null) {
    return { lines: [], qrCodes: [] };
  }
  const uri = fileStorage.getDocumentUri(imagePath);
  if (isPdfPath(imagePath)) {
    return { lines: await recognizer.readPdfText(uri).catch(handleFailure), qrCodes: [] };
  }
  const [fragments, qrCodes] = await Promise.all([
    recognizer.readImageText(uri).catch(handleFailure),
    recognizer.readQrCodes(uri).catch(handleFailure),
  ]);
  return { lines: joinFragmentsIntoRows(fragments), qrCodes };
}

/**
 * Reads the receipt's file and stores the suggestions. The result is dropped when, in the
 * meantime, `signal` was aborted or the receipt was confirmed, rotated, deleted or archived.
 */
export async function recognizeReceipt(
  context: ServiceContext,
  { id, imagePath }: PendingReceipt,
  signal: AbortSignal,
): Promise<void> {
  const { adapters, database } = context;
  const { language } = await loadPreferences(context);
  const content = await readFileContent(adapters, imagePath);
  if (signal.aborted) {
    return;
  }
  await database.write(async (transaction) => {
    const receipt = await findRecord(transaction, 'receipt', id);
    const isUnchanged = receipt?.status === 'pending' && receipt.imagePath === imagePath;
    if (!isUnchanged || (await listArchivedMonths(transaction)).includes(receipt.month)) {
      return;
    }
    const claimRules = await readClaimRules(transaction, receipt.month);
    const suggestion = suggestReceiptFields({
      ...content,
      correctionRules: await listActiveRules(transaction, claimRules.categories),
      today: toIsoDate(adapters.clock.getCurrentTime()),
      language,
      region: adapters.localeProvider.getDeviceLocale().regionCode,
    });
    const recognizedReceipt = applySuggestion(receipt, suggestion, claimRules);
    await saveRecord(toAutomaticWrite(transaction), 'receipt', recognizedReceipt);
  });
}

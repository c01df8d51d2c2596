import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { MAX_FILES_PER_IMPORT } from '../../domain/limits';
import type { PickedFile } from '../../infrastructure/device/filePicker/FilePicker';
import { LocalizedError } from '../LocalizedError';
import { throwIfCancelled, type ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import { discardFile } from '../files/discardFile';
import { toLocalizedError } from '../toLocalizedError';
import { importReceipt } from './importReceipt';
import { assertMonthAccepts } from './receiptGuards';

export interface ImportRequest {
  month: IsoMonth;
  files: PickedFile[];
}

export interface ImportResult {
  receiptIds: string[];
  failures: { fileName: string; error: LocalizedError }[];
}

async function importEachFile(
  context: ServiceContext,
  { month, files }: ImportRequest,
  { onProgress, signal }: ProgressOptions,
): Promise<ImportResult> {
  const result: ImportResult = { receiptIds: [], failures: [] };
  for (const [index, file] of files.entries()) {
    throwIfCancelled(signal);
    try {
      result.receiptIds.push(await importReceipt(context, month, file.uri));
    } catch (error) {
      const localizedError = toLocalizedError(error, context.adapters.crashReporter);
      result.failures.push({ fileName: file.name, error: localizedError });
    }
    onProgress?.({ completedCount: index + 1, totalCount: files.length });
  }
  return result;
}

/**
 * Imports each file on its own: a failure or a cancellation keeps the receipts already imported.
 * The picker's temporary copies are deleted in every case.
 */
export async function importReceipts(
  context: ServiceContext,
  request: ImportRequest,
  options: ProgressOptions = {},
): Promise<ImportResult> {
  const { month, files } = request;
  try {
    if (files.length > MAX_FILES_PER_IMPORT) {
      throw new LocalizedError('receipts.errors.tooManyFiles', { max: MAX_FILES_PER_IMPORT });
    }
    await context.database.read((session) => assertMonthAccepts(session, month, files.length));
    return await importEachFile(context, request, options);
  } finally {
    await Promise.all(files.map((file) => discardFile(context.adapters, file.uri)));
  }
}

import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { MAX_IMPORT_FILE_MEGABYTES } from '../../domain/limits';
import { createEmptyReceipt } from '../../domain/receipt/createEmptyReceipt';
import {
  hasPdfEndMarker,
  hasPdfHeader,
  MAX_RECEIPT_PIXEL_COUNT,
} from '../../domain/receipt/receiptFiles';
import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';
import { LocalizedError } from '../LocalizedError';
import type { ServiceContext } from '../ServiceContext';
import { calculateChecksum } from '../files/calculateChecksum';
import { appendReceipt } from './appendReceipt';
import { storeReceiptFile, type TemporaryFile } from './storeReceiptFile';

const MAX_FILE_BYTES = MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024;

async function readSourceBytes({ fileStorage }: DeviceAdapters, uri: string): Promise<Uint8Array> {
  const byteCount = await fileStorage.getFileSize(uri);
  if (!byteCount) {
    throw new LocalizedError('receipts.errors.fileEmpty');
  }
  if (byteCount > MAX_FILE_BYTES) {
    throw new LocalizedError('receipts.errors.fileTooLarge', { max: MAX_IMPORT_FILE_MEGABYTES });
  }
  return fileStorage.readBytes(uri);
}

/** The content decides the type, because a file's name and MIME type can both be wrong. */
async function prepareFile(
  { imageProcessor, fileStorage }: DeviceAdapters,
  uri: string,
  bytes: Uint8Array,
): Promise<TemporaryFile> {
  if (hasPdfHeader(bytes)) {
    if (!hasPdfEndMarker(bytes)) {
      throw new LocalizedError('receipts.errors.fileUnreadable');
    }
    return { uri, extension: 'pdf' };
  }
  try {
    const options = { maxPixelCount: MAX_RECEIPT_PIXEL_COUNT };
    return { uri: await imageProcessor.convertToJpeg(uri, options), extension: 'jpg' };
  } catch {
    // convertToJpeg also rejects when it cannot write its output.
    const isStorageFull = (await fileStorage.getFreeByteCount()) < MAX_FILE_BYTES;
    throw new LocalizedError(
      isStorageFull ? 'common.errors.storageFull' : 'receipts.errors.fileUnreadable',
    );
  }
}

/** Stores the photo or PDF at `sourceUri` as a `pending` receipt of `month`, and returns its id. */
export async function importReceipt(
  context: ServiceContext,
  month: IsoMonth,
  sourceUri: string,
): Promise<string> {
  const { adapters } = context;
  const bytes = await readSourceBytes(adapters, sourceUri);
  const fileHash = await calculateChecksum(adapters.cryptography, bytes);
  const file = await prepareFile(adapters, sourceUri, bytes);
  const receipt = createEmptyReceipt(adapters.cryptography.createUuid(), month);
  await storeReceiptFile(context, file, (transaction, imagePath) =>
    appendReceipt(transaction, { ...receipt, imagePath, fileHash, status: 'pending' }),
  );
  return receipt.id;
}

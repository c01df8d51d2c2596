import { isPdfPath, MAX_RECEIPT_PIXEL_COUNT } from '../../domain/receipt/receiptFiles';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';
import { deleteFileIfUnreferenced } from '../files/deleteFileIfUnreferenced';
import { readEditableReceipt } from './receiptGuards';
import { storeReceiptFile } from './storeReceiptFile';

const QUARTER_TURN_DEGREES = 90;

/**
 * Rotates the photo clockwise into a new file, because sync treats files as immutable. An
 * unconfirmed receipt is recognised again, since sideways text is often unreadable.
 */
export async function rotateReceipt(context: ServiceContext, receiptId: string): Promise<void> {
  const { fileStorage, imageProcessor } = context.adapters;
  const { imagePath: sourcePath } = await context.database.read((session) =>
    readEditableReceipt(session, receiptId),
  );
  if (sourcePath === null || isPdfPath(sourcePath)) {
    throw new TypeError(`imagePath must name a photo, received ${sourcePath}`);
  }
  const uri = await imageProcessor.convertToJpeg(fileStorage.getDocumentUri(sourcePath), {
    maxPixelCount: MAX_RECEIPT_PIXEL_COUNT,
    rotationDegrees: QUARTER_TURN_DEGREES,
  });
  await storeReceiptFile(context, { uri, extension: 'jpg' }, async (transaction, imagePath) => {
    const receipt = await readEditableReceipt(transaction, receiptId);
    const status = receipt.status === 'confirmed' ? 'confirmed' : 'pending';
    await saveRecord(transaction, 'receipt', { ...receipt, imagePath, status });
  });
  await deleteFileIfUnreferenced(context, sourcePath);
}

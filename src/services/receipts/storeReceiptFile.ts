import { createReceiptPath } from '../../domain/receipt/receiptFiles';
import type { Transaction } from '../../infrastructure/database/Database';
import type { ServiceContext } from '../ServiceContext';
import { deleteFileIfUnreferenced } from '../files/deleteFileIfUnreferenced';
import { discardFile } from '../files/discardFile';

export interface TemporaryFile {
  uri: string;
  extension: 'jpg' | 'pdf';
}

/**
 * Moves `file` to a new path in the document directory and only then calls `writeRow`, so that no
 * row exists without its file. A failure of either step removes the file.
 */
export async function storeReceiptFile(
  context: ServiceContext,
  file: TemporaryFile,
  writeRow: (transaction: Transaction, imagePath: string) => Promise<void>,
): Promise<void> {
  const { adapters, database } = context;
  const { cryptography, fileStorage } = adapters;
  const imagePath = createReceiptPath(cryptography.createUuid(), file.extension);
  try {
    await database.storedFilesMutex.runExclusive(async () => {
      await fileStorage.moveFile(file.uri, fileStorage.getDocumentUri(imagePath));
      await database.write((transaction) => writeRow(transaction, imagePath));
    });
  } catch (error) {
    await discardFile(adapters, file.uri);
    await deleteFileIfUnreferenced(context, imagePath);
    throw error;
  }
}

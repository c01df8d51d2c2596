import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { Recognizer } from '../../../src/infrastructure/device/recognizer/Recognizer';
import { decodeDocumentContent } from './fakeDocuments';
import type { DocumentContent } from './fakeDocuments';

/** Returns the content given to `createImageBytes` or `createPdfBytes`; other files are blank. */
export function createFakeRecognizer(fileStorage: FileStorage): Recognizer {
  async function readContent(uri: string, field: keyof DocumentContent): Promise<string[]> {
    return decodeDocumentContent(await fileStorage.readBytes(uri))[field] ?? [];
  }

  return {
    readImageText: (imageUri) => readContent(imageUri, 'lines'),
    readPdfText: (pdfUri) => readContent(pdfUri, 'lines'),
    readQrCodes: (imageUri) => readContent(imageUri, 'qrCodes'),
  };
}

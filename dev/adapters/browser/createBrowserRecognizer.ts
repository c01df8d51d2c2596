import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { Recognizer } from '../../../src/infrastructure/device/recognizer/Recognizer';
import { callDeviceService } from './callDeviceService';
import { createBlob } from './createBlob';
import { decodeQrCode } from './decodeQrCode';

export function createBrowserRecognizer(fileStorage: FileStorage): Recognizer {
  async function readLines(servicePath: string, uri: string): Promise<string[]> {
    const file = createBlob(await fileStorage.readBytes(uri));
    const response = await callDeviceService(servicePath, file);
    return (await response.text()).split('\n').filter((line) => line.trim() !== '');
  }

  return {
    readImageText: (imageUri) => readLines('/image-text', imageUri),
    readPdfText: (pdfUri) => readLines('/pdf-text', pdfUri),
    async readQrCodes(imageUri) {
      const text = await decodeQrCode(createBlob(await fileStorage.readBytes(imageUri)));
      return text ? [text] : [];
    },
  };
}

import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { Recognizer } from '../../../src/infrastructure/device/recognizer/Recognizer';
import { callDeviceService } from './callDeviceService';
import { createBlob } from './createBlob';
import { decodeQrCode } from './decodeQrCode';
import { normalizeIllumination } from './normalizeIllumination';

export function createBrowserRecognizer(fileStorage: FileStorage): Recognizer {
  async function readBlob(uri: string): Promise<Blob> {
    return createBlob(await fileStorage.readBytes(uri));
  }

  return {
    async readImageText(imageUri) {
      const image = await normalizeIllumination(await readBlob(imageUri));
      const response = await callDeviceService('/image-text', image);
      return response.json();
    },
    async readPdfText(pdfUri) {
      const response = await callDeviceService('/pdf-text', await readBlob(pdfUri));
      return (await response.text()).split('\n').filter((line) => line.trim() !== '');
    },
    async readQrCodes(imageUri) {
      const text = await decodeQrCode(await readBlob(imageUri));
      return text ? [text] : [];
    },
  };
}

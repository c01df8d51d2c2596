import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { Recognizer } from '../../../src/infrastructure/device/recognizer/Recognizer';
import { callDeviceService } from './callDeviceService';
import { createBlob } from './createBlob';
import { decodeQrCode } from './decodeQrCode';
import { normalizeIllumination } from './normalizeIllumination';

async function readLines(servicePath: string, file: Blob): Promise<string[]> {
  const response = await callDeviceService(servicePath, file);
  return (await response.text()).split('\n').filter((line) => line.trim() !== '');
}

export function createBrowserRecognizer(fileStorage: FileStorage): Recognizer {
  async function readBlob(uri: string): Promise<Blob> {
    return createBlob(await fileStorage.readBytes(uri));
  }

  return {
    readImageText: async (imageUri) =>
      readLines('/image-text', await normalizeIllumination(await readBlob(imageUri))),
    readPdfText: async (pdfUri) => readLines('/pdf-text', await readBlob(pdfUri)),
    async readQrCodes(imageUri) {
      const text = await decodeQrCode(await readBlob(imageUri));
      return text ? [text] : [];
    },
  };
}

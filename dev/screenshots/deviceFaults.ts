import type { Page } from '@playwright/test';
import { RECEIPTS_DIRECTORY } from '../../src/domain/records/storedFilePaths';

// A replaced function stays until the page reloads.
// In a browser, expo-sqlite posts its queries to a worker.

export function stallDatabase(page: Page): Promise<void> {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

export function failDatabase(page: Page): Promise<void> {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
}

/** Keeps the progress dialog of an import, an export or a backup open. */
export function stallFileReads(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.mensioPreview.adapters.fileStorage.readBytes = () => new Promise(() => undefined);
  });
}

/** Keeps the progress dialog of a restore open once `completedCount` checksums are verified. */
export function stallChecksums(page: Page, completedCount: number): Promise<void> {
  return page.evaluate((maxCallCount) => {
    const { cryptography } = window.mensioPreview.adapters;
    const { calculateSha256 } = cryptography;
    let callCount = 0;
    cryptography.calculateSha256 = (bytes) => {
      callCount += 1;
      return callCount > maxCallCount ? new Promise(() => undefined) : calculateSha256(bytes);
    };
  }, completedCount);
}

export function stallRecognition(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.mensioPreview.adapters.recognizer.readImageText = () => new Promise(() => undefined);
  });
}

export function setRecognizedLines(page: Page, lines: string[]): Promise<void> {
  return page.evaluate((recognizedLines) => {
    const { recognizer } = window.mensioPreview.adapters;
    recognizer.readImageText = async () =>
      recognizedLines.map((text) => ({ text, cornerPoints: [] }));
    recognizer.readPdfText = async () => recognizedLines;
  }, lines);
}

export function failCamera(page: Page): Promise<void> {
  return page.evaluate(() => window.mensioPreview.adapters.camera.setImage('data:,'));
}

export async function stallMediaRequests(page: Page): Promise<void> {
  // A route that is never resolved leaves its request pending.
  await page.route('**/media/*', () => undefined);
}

export function deleteReceiptFiles(page: Page): Promise<void> {
  return page.evaluate((directory) => {
    const { fileStorage } = window.mensioPreview.adapters;
    return fileStorage.deleteDirectory(fileStorage.getDocumentUri(directory));
  }, RECEIPTS_DIRECTORY);
}

export function deleteSyncKey(page: Page): Promise<void> {
  return page.evaluate(() => window.mensioPreview.adapters.secureStorage.deleteItem('syncKey'));
}

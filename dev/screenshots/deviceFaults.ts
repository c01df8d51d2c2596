import type { Page } from '@playwright/test';

// Each fault lasts until the page reloads. In a browser, expo-sqlite posts its queries to a worker.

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

export function stallRecognition(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.mensioPreview.adapters.recognizer.readImageText = () => new Promise(() => undefined);
  });
}

export function setRecognizedLines(page: Page, lines: string[]): Promise<void> {
  return page.evaluate((recognizedLines) => {
    const { recognizer } = window.mensioPreview.adapters;
    recognizer.readImageText = async () => recognizedLines;
    recognizer.readPdfText = async () => recognizedLines;
  }, lines);
}

export function failCamera(page: Page): Promise<void> {
  return page.evaluate(() => window.mensioPreview.adapters.camera.setImage('data:,'));
}

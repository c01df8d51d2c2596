import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Draws a till receipt. The first line is its heading, and a tab separates two columns. */
export async function createReceiptFile(
  page: Page,
  lines: string[],
  name = 'receipt.jpg',
): Promise<TestFile> {
  const dataUrl = await page.evaluate(
    (receiptLines) => window.mensioPreview.drawReceiptImage(receiptLines),
    lines,
  );
  const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

/** Clicks `button`, which opens a picker, and selects `files` in it. A string is a file's path. */
export async function pickFiles(button: Locator, files: TestFile[] | string[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Clicks `button`, which opens the share sheet, and returns the shared file. */
export async function receiveSharedFile(button: Locator): Promise<TestFile> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}

import type { Page } from '@playwright/test';
import { createReceiptFile, pickFiles, type TestFile } from './fileActions';
import { expect } from './test';

/** Recognised as Librairie du Parc, 17 March 2027, 40.00, Books. */
export const BOOKSHOP_RECEIPT_LINES = [
  'LIBRAIRIE DU PARC',
  '17/03/2027\t14:32',
  'TOTAL\t40,00',
  'ESPECES\t50,00',
];

/** Opens the Receipts tab and imports `files` into the selected month. A string is a file's path. */
export async function importReceiptFiles(page: Page, files: TestFile[] | string[]): Promise<void> {
  await page.getByRole('tab', { name: 'Receipts' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await pickFiles(page.getByRole('button', { name: /^Files/ }), files);
}

export async function waitForRecognition(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Retry recognition' })).toBeVisible({
    timeout: 60_000,
  });
}

/** Imports a drawn receipt, and ends on its Review screen with recognition finished. */
export async function importReceipt(page: Page, lines = BOOKSHOP_RECEIPT_LINES): Promise<void> {
  await importReceiptFiles(page, [await createReceiptFile(page, lines)]);
  await waitForRecognition(page);
}

/** Confirms the receipt on screen. Review then shows the next unconfirmed receipt, or closes. */
export async function confirmReceipt(page: Page): Promise<void> {
  const position = await page.getByText(/^\d+ of \d+ to review$/).innerText();
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(page.getByText(position, { exact: true })).toBeHidden();
}

export async function addConfirmedReceipt(
  page: Page,
  lines = BOOKSHOP_RECEIPT_LINES,
): Promise<void> {
  await importReceipt(page, lines);
  await confirmReceipt(page);
}

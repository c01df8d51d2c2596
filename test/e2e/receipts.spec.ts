import type { Page } from '@playwright/test';
import { createReceiptFile } from './support/fileActions';
import { denyPermission, openApp, restartApp, setCameraImage } from './support/phoneActions';
import { confirmReceipt, importReceipt, waitForRecognition } from './support/receipts';
import { expect, test } from './support/test';

async function scanReceipt(page: Page, lines: string[]) {
  await setCameraImage(page, await createReceiptFile(page, lines));
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await waitForRecognition(page);
}

test.beforeEach(({ page }) => openApp(page, 'onboarded'));

test('acceptance 5: books at 50% suggest 20.00, and a typed 35.00 is kept', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Allowance and rates' }).click();
  await page.getByRole('textbox', { name: 'Books' }).fill('50');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await importReceipt(page);
  await expect(page.getByLabel('Claimed amount')).toHaveValue('€20.00');
  await page.getByLabel('Claimed amount').fill('35.00');
  await confirmReceipt(page);

  await restartApp(page);
  await page.getByRole('tab', { name: 'Receipts' }).click();
  await expect(page.getByRole('button', { name: '€35.00 of €40.00' })).toBeVisible();
});

test('acceptance 6: the next receipt of a merchant has the corrected values', async ({ page }) => {
  await page.getByRole('tab', { name: 'Receipts' }).click();
  await scanReceipt(page, ['LIBRAIRIE DU PARC', '02/03/2027\t10:15', 'TOTAL\t40,00']);
  await page.getByRole('textbox', { name: 'Merchant' }).fill('Le Parc');
  await page.getByRole('radio', { name: 'Equipment' }).click();
  await confirmReceipt(page);

  await scanReceipt(page, ['LIBRAIRIE DU PARC', '17/03/2027\t14:32', 'TOTAL\t12,50']);

  await expect(page.getByRole('textbox', { name: 'Merchant' })).toHaveValue('Le Parc');
  await expect(page.getByRole('radio', { name: 'Equipment' })).toBeChecked();
  await expect(page.getByLabel('Invoice amount')).toHaveValue('€12.50');
});

test('acceptance 12: without camera access Scan shows the banner and Import works', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Receipts' }).click();
  await denyPermission(page, 'camera');

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(
    page.getByRole('button', { name: /Camera access is off.*Open settings/ }),
  ).toBeVisible();

  await importReceipt(page);
  await expect(page.getByLabel('Invoice amount')).toHaveValue('€40.00');
});

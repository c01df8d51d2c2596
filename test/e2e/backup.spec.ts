import { Buffer } from 'node:buffer';
import { hash } from 'node:crypto';
import JSZip from 'jszip';
import { pickFiles, receiveSharedFile } from './support/fileActions';
import { openApp } from './support/phoneActions';
import { confirmReceipt } from './support/receipts';
import { expect, test } from './support/test';

const SAMPLE_MONTHS = ['Mar', 'Feb', 'Jan'];

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

async function openDataScreen(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Data/).click();
}

async function submitDeleteAll(page, word) {
  await getButton(page, /^Delete all/).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(word);
  await getButton(page.getByRole('dialog'), 'Delete all').click();
}

async function pickBackupFromOnboarding(page, file) {
  await getButton(page, 'I already use Mensio').click();
  await getButton(page, /^Restore a backup/).click();
  await pickFiles(getButton(page, 'Choose a file'), [file]);
}

/** The sample data has one receipt to review, which blocks the export of its month. */
async function confirmSampleReceipt(page) {
  await page.getByRole('tab', { name: 'Preview' }).click();
  await getButton(page, 'Export ZIP').click();
  await getButton(page, 'Open receipt').click();
  await confirmReceipt(page);
}

/** Exports each sample month, and returns the SHA-256 of its CSV and receipt files by name. */
async function hashExportedFiles(page) {
  const hashesByName = {};
  await page.getByRole('tab', { name: 'Preview' }).click();
  for (const month of SAMPLE_MONTHS) {
    await expect(page.getByRole('button', { name: `${month}, Work` }).first()).toBeVisible();
    const { name, buffer } = await receiveSharedFile(getButton(page, 'Export ZIP'));
    const zip = await JSZip.loadAsync(buffer);
    for (const file of zip.filter((path) => path !== 'report.pdf')) {
      hashesByName[`${name}/${file.name}`] = hash('sha256', await file.async('nodebuffer'));
    }
    await getButton(page, 'Previous month').click();
  }
  return hashesByName;
}

test('backup, Delete all, Restore gives the same CSV bytes and receipt files for every month of the sample data', async ({
  page,
}) => {
  // It renders six PDFs.
  test.slow();
  await openApp(page, 'sample');
  await confirmSampleReceipt(page);
  const expectedHashes = await hashExportedFiles(page);

  await openDataScreen(page);
  const backupFile = await receiveSharedFile(getButton(page, 'Back up now'));
  await submitDeleteAll(page, ' delete ');
  await pickBackupFromOnboarding(page, backupFile);
  await getButton(page, 'Restore').click();

  expect(Object.keys(expectedHashes).filter((name) => name.endsWith('.csv'))).toHaveLength(3);
  expect(await hashExportedFiles(page)).toEqual(expectedHashes);
});

test('Delete all refuses another word', async ({ page }) => {
  await openApp(page, 'onboarded');
  await openDataScreen(page);

  await submitDeleteAll(page, 'yes');

  await expect(page.getByRole('dialog')).toContainText('Type the word DELETE.');
});

test('Restore names the cause when the file is not a backup', async ({ page }) => {
  await openApp(page);

  await pickBackupFromOnboarding(page, {
    name: 'report.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Date,Hours\n'.repeat(100)),
  });

  await expect(page.getByText('This file is not a Mensio backup.')).toBeVisible();
});

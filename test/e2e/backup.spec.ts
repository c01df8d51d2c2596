import { Buffer } from 'node:buffer';
import { hash } from 'node:crypto';
import JSZip from 'jszip';
import { pickFiles, receiveSharedFile } from './support/fileActions';
import { openApp } from './support/phoneActions';
import { confirmReceipt } from './support/receipts';
import { enterText, getButton, openTab, pressButton } from './support/screenActions';
import { expect, test } from './support/test';

const SAMPLE_MONTHS = ['Mar', 'Feb', 'Jan'];

async function openDataScreen(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Data/);
}

async function submitDeleteAll(page, word) {
  await pressButton(page, /^Delete all/);
  await enterText(page, 'Type DELETE to confirm', word);
  await pressButton(page.getByRole('dialog'), 'Delete all');
}

async function pickBackupFromOnboarding(page, file) {
  await pressButton(page, 'I already use Mensio');
  await pressButton(page, /^Restore a backup/);
  await pickFiles(getButton(page, 'Choose a file'), [file]);
}

/** The sample data has one receipt to review, which blocks the export of its month. */
async function confirmSampleReceipt(page) {
  await openTab(page, 'Preview');
  await pressButton(page, 'Export ZIP');
  await pressButton(page, 'Open receipt');
  await confirmReceipt(page);
}

/** Exports each sample month, and returns the SHA-256 of its CSV and receipt files by name. */
async function hashExportedFiles(page) {
  const hashesByName = {};
  await openTab(page, 'Preview');
  for (const month of SAMPLE_MONTHS) {
    await expect(page.getByRole('button', { name: `${month}, Work` }).first()).toBeVisible();
    const { name, buffer } = await receiveSharedFile(getButton(page, 'Export ZIP'));
    const zip = await JSZip.loadAsync(buffer);
    for (const file of zip.filter((path) => path !== 'report.pdf')) {
      hashesByName[`${name}/${file.name}`] = hash('sha256', await file.async('nodebuffer'));
    }
    await pressButton(page, 'Previous month');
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
  await pressButton(page, 'Restore');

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

import Big from 'big.js';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { readPdfText } from '../../dev/deviceServices/readPdfText';
import { receiveSharedFile } from './support/fileActions';
import { openApp } from './support/phoneActions';
import { addConfirmedReceipt, confirmReceipt, importReceipt } from './support/receipts';
import { enterText, getButton, getField, openTab, pressButton } from './support/screenActions';
import { expect, test } from './support/test';

const EARLIER_RECEIPT_LINES = ['LIBRAIRIE CENTRALE', '02/03/2027\t09:15', 'TOTAL\t12,40'];

function getHoursField(page) {
  return getField(page, 'Hours for Teaching');
}

async function saveTeachingDay(page) {
  await pressButton(page, 'Add a category to log hours');
  await enterText(page, 'Name', 'Teaching');
  await pressButton(page, 'Add');
  await getHoursField(page).fill('7.5');
  await pressButton(page, 'Save');
}

function sumCsvAmounts(csv) {
  const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
  return rows.reduce((total, row) => total.plus(row['Claimed amount'] || 0), new Big(0)).toFixed(2);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'onboarded');
  await saveTeachingDay(page);
});

test('acceptance 9: export waits for review, then holds the report and ordered receipts', async ({
  page,
}) => {
  await addConfirmedReceipt(page);
  await importReceipt(page, EARLIER_RECEIPT_LINES);
  await pressButton(page, 'Back');
  await openTab(page, 'Preview');

  await pressButton(page, 'Export ZIP');
  await expect(page.getByRole('dialog')).toContainText('1 receipt still needs review');
  await pressButton(page, 'Open receipt');
  await confirmReceipt(page);
  const sharedFile = await receiveSharedFile(getButton(page, 'Export ZIP'));

  const zip = await JSZip.loadAsync(sharedFile.buffer, { checkCRC32: true });
  expect(sharedFile.name).toBe('Mensio_2027-03.zip');
  expect(zip.file(/./).map((file) => file.name)).toEqual([
    'report.pdf',
    'report.csv',
    'receipts/01_2027-03-02_librairie-centrale_12.40.jpg',
    'receipts/02_2027-03-17_librairie-du-parc_40.00.jpg',
  ]);
  const pdfText = await readPdfText(await zip.file('report.pdf').async('uint8array'));
  await expect(page.getByLabel('Total to claim, €52.40')).toBeVisible();
  expect(sumCsvAmounts(await zip.file('report.csv').async('string'))).toBe('52.40');
  expect(pdfText).toMatch(/Total to claim\s+€52\.40/);
});

test('acceptance 10: an archived month is read-only until it is reopened', async ({ page }) => {
  await openTab(page, 'Preview');
  await pressButton(page, 'Archive month');
  await pressButton(page, 'Archive anyway');
  await pressButton(page, 'Not now');

  await openTab(page, 'Today');
  await expect(getHoursField(page)).not.toBeEditable();
  await expect(getButton(page, 'Save')).toBeHidden();

  await page.getByRole('button', { name: /March 2027 is archived.*Reopen/ }).click();
  await pressButton(page, 'Reopen month');
  await getHoursField(page).fill('4');
  await pressButton(page, 'Save');

  await openTab(page, 'Preview');
  await expect(page.getByRole('button', { name: /18 Mar, Work, 4\sh/ })).toBeVisible();
});

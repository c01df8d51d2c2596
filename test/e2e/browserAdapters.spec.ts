import { joinFragmentsIntoRows } from '../../src/domain/recognition/layout/joinFragmentsIntoRows';
import { createNodeCryptography } from '../support/adapters/createNodeCryptography';
import { openApp, restartApp } from './support/phoneActions';
import { getButton, openTab, pressButton } from './support/screenActions';
import { expect, test } from './support/test';

async function countStoredReceipts() {
  const { sqlite, fileStorage } = window.mensioPreview.adapters;
  const connection = await sqlite.openAppDatabase();
  const [[rowCount]] = await connection.executeQuery('SELECT count(*) FROM receipts', []);
  const fileNames = await fileStorage.listFileNames(fileStorage.getDocumentUri('receipts'));
  return { rowCount, fileCount: fileNames.length };
}

async function recognizeDrawnReceipt() {
  const { adapters, drawReceiptImage } = window.mensioPreview;
  const imageUrl = drawReceiptImage(['LIBRAIRIE DU PARC', '17/03/2027\t14:32', 'TOTAL\t40,00']);
  const jpegUri = await adapters.imageProcessor.convertToJpeg(imageUrl, { maxPixelCount: 4e6 });
  return adapters.recognizer.readImageText(jpegUri);
}

test('the preview keeps its records and files across a reload', async ({ page }) => {
  await openApp(page, 'sample');

  await restartApp(page);

  expect(await page.evaluate(countStoredReceipts)).toEqual({ rowCount: 14, fileCount: 14 });
});

test('loading the empty data set erases the records and files', async ({ page }) => {
  await openApp(page, 'sample');

  await openApp(page, 'empty');

  expect(await page.evaluate(countStoredReceipts)).toEqual({ rowCount: 0, fileCount: 0 });
});

test('the recognizer reads a converted receipt image', async ({ page }) => {
  await openApp(page);

  const fragments = await page.evaluate(recognizeDrawnReceipt);

  expect(fragments.map(({ text }) => text)).toEqual([
    'LIBRAIRIE DU PARC',
    '17/03/2027',
    '14:32',
    'TOTAL',
    '40,00',
  ]);
});

test('the recognizer returns positions that restore the rows', async ({ page }) => {
  await openApp(page);

  const rows = joinFragmentsIntoRows(await page.evaluate(recognizeDrawnReceipt));

  expect(rows).toEqual(['LIBRAIRIE DU PARC', '17/03/2027 14:32', 'TOTAL 40,00']);
});

test('a rendered PDF has a readable text layer', async ({ page }) => {
  await openApp(page);

  const lines = await page.evaluate(async () => {
    const { pdfRenderer, recognizer } = window.mensioPreview.adapters;
    const pdfUri = await pdfRenderer.renderPdf('<p>Café</p><p>Лидл</p>', {
      width: 595,
      height: 842,
    });
    return recognizer.readPdfText(pdfUri);
  });

  expect(lines).toEqual(['Café', 'Лидл']);
});

test('a closed database file can be opened again', async ({ page }) => {
  await openApp(page);

  const rows = await page.evaluate(async () => {
    const { sqlite, fileStorage } = window.mensioPreview.adapters;
    const uri = fileStorage.getCacheUri('backup.db');
    const writer = await sqlite.openDatabaseFile(uri);
    await writer.executeScript('CREATE TABLE files (bytes BLOB)');
    await writer.executeQuery('INSERT INTO files VALUES (?)', [Uint8Array.of(1, 255)]);
    await writer.close();
    const reader = await sqlite.openDatabaseFile(uri);
    return reader.executeQuery('SELECT hex(bytes) FROM files', []);
  });

  expect(rows).toEqual([['01FF']]);
});

test('a message sealed by expo-crypto opens with node:crypto', async ({ page }) => {
  await openApp(page);
  const nodeCipher = await createNodeCryptography().createCipher(new Uint8Array(32).fill(7));

  const sealedBytes = await page.evaluate(async () => {
    const { cryptography } = window.mensioPreview.adapters;
    const cipher = await cryptography.createCipher(new Uint8Array(32).fill(7));
    return [...(await cipher.encryptBytes(Uint8Array.of(1, 2, 3), Uint8Array.of(9)))];
  });

  const plaintext = await nodeCipher.decryptBytes(Uint8Array.from(sealedBytes), Uint8Array.of(9));
  expect([...plaintext]).toEqual([1, 2, 3]);
});

test('a sheet has the width of the phone frame in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 920 });
  await openApp(page, 'onboarded');
  await openTab(page, 'Month');

  await pressButton(page, 'Select days');

  await expect(getButton(page, 'Apply')).toHaveCSS('width', '354px');
});

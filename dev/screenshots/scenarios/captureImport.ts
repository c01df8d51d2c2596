import { Buffer } from 'node:buffer';
import { pickFiles } from '../../../test/e2e/support/fileActions';
import { denyPermission } from '../../../test/e2e/support/phoneActions';
import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { failCamera, setRecognizedLines, stallFileReads, stallRecognition } from '../deviceFaults';

const PICKED_FILES = [
  { name: 'invoice.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF') },
  { name: 'IMG_20270312_184502_HDR.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('damaged') },
];
/** The date and amount of a sample receipt. */
const DUPLICATE_LINES = ['BISTROT DES HALLES', '09/03/2027 12:47', 'TOTAL TTC 18,40'];

async function importFiles({ page, t, tapControl }: AppDriver): Promise<void> {
  await tapControl(t('receipts.actions.import'));
  await pickFiles(page.getByText(t('receipts.import.filesHint')), PICKED_FILES);
}

async function captureScanner(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await setRecognizedLines(page, DUPLICATE_LINES);
  await app.tapControl(t('receipts.actions.scan'));
  await app.captureScreen('scanner');
  await app.tapControl(t('receipts.scanner.shutter'));
  await app.waitForText(t('receipts.duplicate.title'));
  await app.captureScreen('review-duplicate');
  await app.closeScreen();

  await stallRecognition(page);
  await app.tapControl(t('receipts.actions.scan'));
  await app.tapControl(t('receipts.scanner.multiple'));
  await app.tapControl(t('receipts.scanner.shutter'));
  await app.captureScreen('scanner-several');
  await app.tapControl(t('common.actions.done'));
  await app.captureScreen('review-reading');
  await app.closeScreen();

  await failCamera(page);
  await app.tapControl(t('receipts.actions.scan'));
  await app.waitForText(t('receipts.scanner.unavailableTitle'));
  await app.captureScreen('scanner-failed');
  await app.closeScreen();
  await denyPermission(page, 'camera');
  await app.captureScreen('list-camera-denied');
}

export async function captureImport(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await setRecognizedLines(page, []);
  await app.openTab('Receipts');
  await app.waitForText(t('receipts.list.claimed'));
  await app.tapControl(t('receipts.actions.import'));
  await app.captureOverlay('sheet', t('common.actions.close'));

  await importFiles(app);
  await app.captureOverlay('failures-dialog', t('common.actions.continue'));
  await app.waitForText(t('receipts.review.nothingRead'));
  await app.captureScreen('review-unreadable-pdf');
  await app.closeScreen();

  await captureScanner(app);

  await stallFileReads(page);
  await importFiles(app);
  await app.captureOverlay('progress-dialog');
}

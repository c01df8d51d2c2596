import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { deleteReceiptFiles, failDatabase } from '../deviceFaults';

export async function captureFailures(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await deleteReceiptFiles(page);
  await app.openTab('Receipts');
  await app.captureScreen('receipts-without-files');
  await app.tapControl('Bureau Plus');
  await app.waitForText(t('receipts.file.missingTitle'));
  await app.captureScreen('receipt-without-file');
  await app.closeScreen();
  await app.openSetting(t('settings.home.data'));
  await app.tapControl(t('backup.data.backUp'));
  await app.waitForText(t('backup.data.missingFilesHint'));
  await app.captureScreen('incomplete-backup');
  await app.closeScreen();

  await app.openTab('Today');
  await failDatabase(page);
  await app.tapControl(t('day.markChecked'));
  await app.waitForText(t('common.errors.storageFull'));
  await app.captureViewport('save-toast');
  await app.openSetting(t('settings.home.archives'));
  await app.waitForText(t('common.failure.title'));
  await app.captureScreen('screen');
}

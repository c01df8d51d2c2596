import { openApp, restartApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { deleteReceiptFiles, deleteSyncKey, stallMediaRequests } from '../deviceFaults';

async function capturePendingDownloads(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await stallMediaRequests(page);
  await deleteReceiptFiles(page);
  await app.tapControl(t('sync.syncNow'));
  await app.waitForText(t('sync.progress.download', { completedCount: 0, totalCount: 14 }));
  await app.captureViewport('downloading');
  await app.closeScreen();

  await app.openTab('Receipts');
  await app.waitForText('Bureau Plus');
  await app.captureViewport('receipts-not-downloaded');
  await app.tapControl('Bureau Plus');
  await app.waitForText(t('receipts.file.downloadingTitle'));
  await app.captureViewport('receipt-not-downloaded');
  await app.closeScreen();

  await app.openSetting(t('sync.title'));
  await app.tapControl(t('sync.erase.action'));
  await app.tapControl(t('sync.erase.confirm'));
  await app.waitForText(t('sync.erase.progress'));
  await app.captureViewport('erase-progress-dialog');
}

export async function captureSyncRecovery(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await app.openSetting(t('sync.title'));
  await app.tapControl(t('sync.toggle'));
  await app.waitForText(t('sync.state.upToDate'));
  await capturePendingDownloads(app);

  await deleteSyncKey(page);
  await restartApp(page);
  await app.openSetting(t('sync.title'));
  await app.waitForText(t('sync.reasons.keyMissing'));
  await app.captureScreen('key-missing');
}

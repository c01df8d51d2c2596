import { Buffer } from 'node:buffer';
import { pickFiles, receiveSharedFile } from '../../../test/e2e/support/fileActions';
import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { stallFileReads } from '../deviceFaults';

/** Restore offers its choices only when rates changed and records were deleted since the backup. */
async function changeDataAfterBackup(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.openSetting(t('rates.reimbursement.title'));
  await app.fillField(t('rates.reimbursement.allowance'), '21');
  await app.tapControl(t('common.actions.save'));
  await app.tapControl(t('rates.change.correct'));
  await app.tapControl(t('rates.change.apply'));

  await app.openTab('Receipts');
  await app.tapControl('Gare Centrale');
  await app.tapControl(t('receipts.delete.action'));
  await app.tapControl(t('common.actions.delete'));
}

export async function captureData(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await app.openSetting(t('settings.home.data'));
  await app.captureScreen('without-backup');
  const backup = await receiveSharedFile(page.getByLabel(t('backup.data.backUp')));
  await app.captureScreen('with-backup');

  await app.tapControl(t('backup.deleteAll.action'));
  await app.fillField(t('backup.deleteAll.wordLabel', { word: t('backup.deleteAll.word') }), 'OK');
  await app.captureOverlay('delete-all-dialog-invalid');
  await app.closeScreen();

  await changeDataAfterBackup(app);
  await app.openSetting(t('settings.home.data'));
  await app.tapControl(t('backup.data.restore'));
  await app.captureScreen('restore');
  const foreignFile = { ...backup, buffer: Buffer.from('This file is not a database.') };
  await pickFiles(page.getByLabel(t('backup.restore.choose')), [foreignFile]);
  await app.waitForText(t('backup.restore.rejected'));
  await app.captureScreen('restore-rejected');
  await pickFiles(page.getByLabel(t('backup.restore.chooseAnother')), [backup]);
  await app.waitForText(t('backup.restore.verified'));
  await app.captureScreen('restore-summary');
  await app.closeScreen();

  await stallFileReads(page);
  await app.tapControl(t('backup.data.backUp'));
  await app.captureOverlay('backup-progress-dialog');
}

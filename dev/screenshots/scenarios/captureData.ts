import { Buffer } from 'node:buffer';
import { pickFiles, receiveSharedFile } from '../../../test/e2e/support/fileActions';
import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { stallFileReads } from '../deviceFaults';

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

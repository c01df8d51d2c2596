import { pickFiles, receiveSharedFile } from '../../../test/e2e/support/fileActions';
import { openApp, restartApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { stallChecksums, stallFileReads } from '../deviceFaults';

async function captureRestore(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await app.openSetting(t('settings.home.data'));
  const backup = await receiveSharedFile(page.getByLabel(t('backup.data.backUp')));

  async function pickBackup(): Promise<void> {
    await app.tapControl(t('backup.data.restore'));
    await pickFiles(page.getByLabel(t('backup.restore.choose')), [backup]);
  }

  await stallChecksums(page, 15);
  await pickBackup();
  await app.captureOverlay('backup-check');

  await restartApp(page);
  await app.openSetting(t('settings.home.data'));
  await pickBackup();
  await app.waitForText(t('backup.restore.verified'));
  await stallChecksums(page, 5);
  await app.tapControl(t('backup.restore.confirm'));
  await app.captureOverlay('restore');
}

export async function captureProgressDialogs(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await captureRestore(app);

  await restartApp(page);
  await stallFileReads(page);
  await app.openTab('Preview');
  await app.tapControl(t('common.actions.previousMonth'));
  await app.tapControl(t('preview.archive.action'));
  await app.captureOverlay('archive');
}

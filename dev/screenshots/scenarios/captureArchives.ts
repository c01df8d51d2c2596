import { capitalizeFirstLetter } from '../../../src/i18n/capitalizeFirstLetter';
import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

export async function captureArchives(app: AppDriver): Promise<void> {
  const { page, t, formatMonth } = app;
  await openApp(page, 'sample');
  await app.openTab('Preview');
  await app.tapControl(t('preview.archive.action'));
  await app.tapControl(t('preview.blocked.action'));
  await app.tapControl(t('common.actions.confirm'));
  await app.waitForText(t('receipts.list.confirmedCount', { count: 6 }));
  await app.tapControl(t('preview.archive.action'));
  await app.captureOverlay('unchecked-days-dialog', t('preview.archive.confirm'));
  await app.captureOverlay('backup-dialog', t('preview.notNow'));
  await app.captureScreen('read-only-preview');

  await app.openTab('Today');
  await app.captureScreen('read-only-day');
  await app.openTab('Month');
  await app.captureScreen('read-only-month');
  await app.openTab('Receipts');
  await app.captureScreen('read-only-receipts');
  await app.tapControl('Bureau Plus');
  await app.captureScreen('read-only-receipt');
  await app.closeScreen();

  await app.openSetting(t('settings.home.archives'));
  await app.captureScreen('list');
  await app.tapControl(capitalizeFirstLetter(formatMonth('2027-03', 'long')));
  await app.waitForText(t('archives.reexport'));
  await app.captureViewport('report');
  await app.tapControl(t('archives.reopen.action'));
  await app.captureOverlay('reopen-dialog');
}

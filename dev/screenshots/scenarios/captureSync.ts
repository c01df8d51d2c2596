import { denyPermission } from '../../../test/e2e/support/phoneActions';
import { openApp } from '../../automation/simulatedPhone';
import { getStaticPreviewPorts, toLoopbackUrl } from '../../ports';
import type { AppDriver } from '../createAppDriver';

async function captureJoin(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await app.tapControl(t('onboarding.returning.join'));
  await app.captureScreen('join');
  await app.tapControl(t('sync.join.scan'));
  await app.captureScreen('join-scanner');
  await app.closeScreen();

  await denyPermission(page, 'camera');
  await app.tapControl(t('onboarding.returning.join'));
  await app.tapControl(t('sync.join.action'));
  await app.captureScreen('join-invalid');
  await app.closeScreen();
}

async function captureOfflineStates(app: AppDriver): Promise<void> {
  const { page, t } = app;
  const serverUrlPattern = `${toLoopbackUrl(getStaticPreviewPorts().sync)}/**`;
  await page.route(serverUrlPattern, (route) => route.abort());
  await app.tapControl(t('sync.syncNow'));
  await app.captureScreen('paused');
  await app.closeScreen();

  await app.tapControl(t('settings.home.data'));
  await app.tapControl(t('backup.deleteAll.action'));
  await app.tapControl(t('backup.deleteAll.eraseServerCopy'));
  const word = t('backup.deleteAll.word');
  await app.fillField(t('backup.deleteAll.wordLabel', { word }), word);
  await app.captureOverlay('delete-all-dialog', t('backup.deleteAll.action'));
  await app.waitForText(t('backup.eraseFailed.title'));
  await app.captureOverlay('erase-failed-dialog');
  await app.closeScreen();

  await app.tapControl(t('sync.title'));
  // A route that is never resolved leaves its request pending.
  await page.route(serverUrlPattern, () => undefined);
  await app.tapControl(t('sync.syncNow'));
  await app.waitForText(t('sync.state.syncing'));
  await app.captureViewport('syncing');
}

export async function captureSync(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'onboarded');
  await app.openSetting(t('sync.title'));
  await app.tapControl(t('sync.serverAddress'));
  await app.fillField(t('sync.serverAddress'), 'my server');
  await app.captureOverlay('address-dialog-invalid');
  await app.captureScreen('off');
  await captureJoin(app);

  await app.tapControl(t('sync.toggle'));
  await app.waitForText(t('sync.state.upToDate'));
  await app.captureScreen('up-to-date');
  await app.tapControl(t('sync.addDevice.title'));
  await app.captureScreen('add-device');
  await app.closeScreen();
  await app.tapControl(t('sync.erase.action'));
  await app.captureOverlay('erase-dialog');
  await captureOfflineStates(app);
}

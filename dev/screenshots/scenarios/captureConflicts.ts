import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

export async function captureConflicts(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'conflicts');
  await app.openTab('Preview');
  await app.waitForText(t('preview.duplicateClaim.message'));
  await app.captureViewport('duplicate-claim');
  await app.tapControl(t('preview.duplicateClaim.action'));
  await app.captureOverlay('duplicate-claim-sheet', t('common.actions.close'));

  await app.tapControl(t('common.actions.previousMonth'));
  await app.waitForText(t('preview.duplicateClaim.archivedMessage'));
  await app.captureViewport('duplicate-claim-archived');

  await app.tapControl(t('common.actions.previousMonth'));
  await app.waitForText(t('archives.changed.title'));
  await app.captureViewport('outdated-archive');

  await app.tapControl(t('common.actions.previousMonth'));
  await app.waitForText(t('archives.unsupportedTitle'));
  await app.captureViewport('unsupported-archive');
}

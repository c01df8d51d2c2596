import { denyPermission } from '../../../test/e2e/support/phoneActions';
import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

const STATIC_SCREENS = [
  { fileName: 'report-details', titleKey: 'settings.reportDetails.title' },
  { fileName: 'language', titleKey: 'settings.languageAndCurrency.title' },
  { fileName: 'appearance', titleKey: 'settings.appearance.title' },
  { fileName: 'about', titleKey: 'settings.about.title' },
] as const;

export async function captureSettings(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await app.openTab('Settings');
  for (const { fileName, titleKey } of STATIC_SCREENS) {
    await app.tapControl(t(titleKey));
    await app.captureScreen(fileName);
    await app.closeScreen();
  }

  // The rows' values load without a spinner, so this screen is not captured first.
  await app.captureScreen('home');
  await app.scrollToText(t('settings.home.reimbursement'));
  await app.captureViewport('home-reimbursement');

  await app.tapControl(t('settings.home.usualWeek'));
  await app.captureScreen('usual-week');
  await app.tapControl('Lyon trip');
  await app.captureOverlay('weekday-sheet', t('common.actions.close'));
  await app.closeScreen();

  await app.tapControl(t('reminders.title'));
  await app.captureScreen('reminders-off');
  await app.tapControl(t('reminders.daily.title'));
  await app.tapControl(t('reminders.time'));
  await app.captureOverlay('reminder-time-sheet', t('common.actions.done'));
  await denyPermission(page, 'notifications');
  await app.captureScreen('reminders-denied');
}

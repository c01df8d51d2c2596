import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

export async function captureOnboarding(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'empty');
  await app.captureScreen('welcome');
  await app.tapControl(t('onboarding.returning.action'));
  await app.captureOverlay('returning-user-sheet', t('common.actions.close'));

  await app.tapControl(t('common.actions.continue'));
  await app.captureScreen('currency');
  await app.fillField(t('common.currency.search'), 'xyz');
  await app.captureScreen('currency-no-match');

  await app.tapControl(t('common.actions.continue'));
  await app.tapControl(t('onboarding.category.suggestions.teaching'));
  await app.captureScreen('category');
  await app.tapControl(t('onboarding.start'));
  await app.waitForText(t('day.markChecked'));
  await app.captureScreen('first-day');
}

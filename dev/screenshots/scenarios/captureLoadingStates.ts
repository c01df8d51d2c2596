import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { stallDatabase } from '../deviceFaults';

export async function captureLoadingStates(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'onboarded');
  await stallDatabase(page);
  for (const tabName of ['Month', 'Receipts', 'Preview'] as const) {
    await app.openTab(tabName);
    await app.captureViewport(tabName.toLowerCase());
  }
  await app.openSetting(t('rates.mileage.title'));
  await app.captureViewport('mileage');
  await app.closeScreen();
  await app.openSetting(t('settings.home.archives'));
  await app.captureViewport('archives');
}

import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { stallDatabase } from '../deviceFaults';

async function captureSpinner(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('progressbar').waitFor();
  await app.captureViewport(name);
}

export async function captureLoadingStates(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'onboarded');
  await stallDatabase(page);
  for (const tabName of ['Month', 'Receipts', 'Preview'] as const) {
    await app.openTab(tabName);
    await captureSpinner(app, tabName.toLowerCase());
  }
  await app.openSetting(t('rates.mileage.title'));
  await captureSpinner(app, 'mileage');
  await app.closeScreen();
  await app.openSetting(t('settings.home.archives'));
  await captureSpinner(app, 'archives');
}

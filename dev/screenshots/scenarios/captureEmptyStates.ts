import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

const SETTINGS_SCREENS = [
  { fileName: 'categories', titleKey: 'catalog.category.title' },
  { fileName: 'day-types', titleKey: 'catalog.dayType.title' },
  { fileName: 'shortcuts', titleKey: 'catalog.shortcut.title' },
  { fileName: 'places', titleKey: 'catalog.place.title' },
  { fileName: 'usual-week', titleKey: 'settings.home.usualWeek' },
  { fileName: 'allowance', titleKey: 'rates.reimbursement.title' },
  { fileName: 'mileage', titleKey: 'rates.mileage.title' },
  { fileName: 'rate-periods', titleKey: 'rates.periods.title' },
  { fileName: 'report-details', titleKey: 'settings.reportDetails.title' },
  { fileName: 'corrections', titleKey: 'settings.home.correctionRules' },
  { fileName: 'archives', titleKey: 'settings.home.archives' },
] as const;

export async function captureEmptyStates(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'onboarded');
  for (const tabName of ['Today', 'Month', 'Receipts', 'Preview', 'Settings'] as const) {
    await app.openTab(tabName);
    await app.captureScreen(tabName.toLowerCase());
  }
  for (const { fileName, titleKey } of SETTINGS_SCREENS) {
    await app.tapControl(t(titleKey));
    await app.captureScreen(fileName);
    await app.closeScreen();
  }
  await app.tapControl(t('rates.mileage.title'));
  await app.tapControl(t('rates.start.title'));
  await app.captureScreen('starting-values');
  await app.closeScreen();
  await app.closeScreen();

  // Preview links to Visuals only once the month has an entry.
  await app.openTab('Today');
  await app.tapControl(t('day.allowance'));
  await app.openTab('Preview');
  await app.waitForText(t('preview.noHours'));
  await app.captureScreen('preview-without-rates');
  await app.tapControl(t('preview.seeVisuals'));
  await app.captureScreen('visuals-month');
  await app.tapControl(t('visuals.period.year'));
  await app.captureScreen('visuals-year');
}

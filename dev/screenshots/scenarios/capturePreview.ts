import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

export async function capturePreview(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await app.openTab('Preview');
  await app.captureScreen('report');
  await app.scrollToText(t('preview.seeVisuals'));
  await app.captureViewport('report-activity');
  await app.scrollToText(t('preview.sections.mileage'));
  await app.captureViewport('report-mileage');
  await app.scrollToText(t('preview.sections.days'));
  await app.captureViewport('report-days');

  await app.tapControl(new RegExp(t('preview.warnings.uncheckedDays', { count: 2 })));
  await app.captureOverlay('warnings-sheet', t('common.actions.close'));

  await app.tapControl(t('preview.seeVisuals'));
  await app.captureScreen('visuals-month');
  await app.tapControl(t('visuals.period.year'));
  await app.captureScreen('visuals-year');
  await app.closeScreen();

  await app.tapControl(t('common.actions.previousMonth'));
  await app.waitForText(t('receipts.list.confirmedCount', { count: 4 }));
  await app.captureViewport('report-complete');
}

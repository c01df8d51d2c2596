import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { tapDay } from './tapDay';

export async function captureMonth(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await app.openTab('Month');
  await app.captureScreen('calendar');
  await tapDay(app, '2027-03-12');
  await app.captureScreen('leave-day');
  await app.closeScreen();

  await app.tapControl(t('month.selectDays'));
  await app.captureViewport('selection-sheet-empty');
  await tapDay(app, '2027-03-08');
  await tapDay(app, '2027-03-09');
  await app.captureScreen('selection-sheet');
  await app.tapControl(t('month.multiDay.applyTo', { count: 2 }));
  await app.captureOverlay('replace-dialog');
  await app.tapControl(t('month.multiDay.clear'));
  await app.tapControl(t('month.multiDay.applyTo', { count: 2 }));
  await app.captureOverlay('clear-dialog');
  await app.tapControl(t('month.endSelection'));

  await app.tapControl(t('month.fill.action'));
  await app.captureScreen('fill-sheet');
  await app.tapControl(t('month.endSelection'));

  await app.tapControl(t('month.unchecked.count', { count: 2 }));
  await app.captureScreen('unchecked-days');
  await app.tapControl(t('month.unchecked.checkAll'));
  await app.captureScreen('unchecked-days-empty');
  await app.closeScreen();

  await app.tapControl(t('month.fill.action'));
  await app.tapControl(t('month.fill.confirm', { count: 10 }));
  await app.waitForText(t('month.fill.done', { count: 10 }));
  await app.captureScreen('filled');
  await app.tapControl(t('month.fill.action'));
  await app.captureScreen('fill-sheet-empty');
  await app.tapControl(t('month.endSelection'));

  // May 2027 spans six weeks.
  await app.tapControl(t('common.actions.nextMonth'));
  await app.tapControl(t('common.actions.nextMonth'));
  await app.tapControl(t('month.selectDays'));
  await tapDay(app, '2027-05-24');
  await app.captureViewport('selection-sheet-six-weeks');
  await app.tapControl(t('month.endSelection'));
  await tapDay(app, '2027-05-01');
  await app.captureViewport('first-day');
}

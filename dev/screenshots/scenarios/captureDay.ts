import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { tapDay } from './tapDay';

export async function captureDay(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await app.captureScreen('draft');

  await app.tapControl('Office day');
  await app.captureOverlay('replace-dialog');
  await app.tapControl(t('common.leaveKind.recovery'));
  await app.captureOverlay('switch-kind-dialog');
  await app.tapControl(t('day.newCategory.action'));
  await app.captureOverlay('new-category-dialog');
  await app.tapControl(t('day.place.custom'));
  await app.captureOverlay('place-dialog');

  await tapDay(app, '2027-03-17');
  await app.captureScreen('empty');
  await tapDay(app, '2027-03-15');
  await app.captureScreen('checked');
  await app.tapControl(t('day.clear'));
  await app.waitForText(t('day.cleared'));
  await app.captureViewport('undo-toast');

  await tapDay(app, '2027-03-16');
  await app.tapControl(t('day.newDayType.action'));
  await app.fillField(t('day.nameLabel'), 'Office day');
  await app.captureOverlay('new-day-type-dialog-invalid');

  await app.fillField(t('common.hoursFor', { name: 'Teaching' }), '23.75');
  await app.fillField(t('common.hoursFor', { name: 'Visits' }), '1.1');
  await app.fillField(t('day.distance'), '9000');
  await app.captureScreen('invalid');
}

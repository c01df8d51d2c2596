import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

const SAMPLE_ITEMS = [
  { type: 'shortcut', fileName: 'shortcut', itemName: 'Lyon trip' },
  { type: 'dayType', fileName: 'day-type', itemName: 'Course day' },
  { type: 'place', fileName: 'place', itemName: 'Campus' },
  { type: 'category', fileName: 'category', itemName: 'Teaching' },
] as const;

export async function captureCatalog(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  for (const { type, fileName, itemName } of SAMPLE_ITEMS) {
    await app.openSetting(t(`catalog.${type}.title`));
    await app.captureScreen(`${fileName}-list`);
    await app.tapControl(itemName);
    await app.captureScreen(`${fileName}-editor`);
    await app.closeScreen();
    await app.closeScreen();
  }

  await app.openSetting(t('catalog.shortcut.title'));
  await app.tapControl(t('catalog.shortcut.add'));
  await app.tapControl(t('common.actions.save'));
  await app.waitForText(t('settings.form.invalid'));
  await app.captureViewport('new-shortcut-invalid');
  await app.closeScreen();
  await app.tapControl('Lyon trip');
  await app.tapControl(t('common.actions.delete'));
  await app.captureOverlay('delete-dialog');
  await app.closeScreen();
  await app.closeScreen();

  await app.openSetting(t('catalog.category.title'));
  await app.tapControl(t('catalog.category.kinds.expense'));
  await app.tapControl(t('common.categories.meals'));
  await app.tapControl(t('common.actions.delete'));
  await app.captureOverlay('hide-dialog', t('catalog.removal.hide.confirm'));
  await app.waitForText(t('catalog.hiddenHint'));
  await app.captureScreen('hidden-items');
  await app.tapControl(t('catalog.reorder.action'));
  await app.captureScreen('reorder');
}

import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

const RENAMED_ITEMS = [
  { type: 'category', name: 'Teaching', newName: 'Unterrichtsvorbereitung und Prüfungsaufsicht' },
  { type: 'place', name: 'Campus', newName: 'Centre de formation de Saint-Rémy-de-Provence' },
  { type: 'dayType', name: 'Course day', newName: 'Evening course with individual tutoring' },
] as const;
const LONG_NOTE =
  'Home – Saint-Rémy-de-Provence – Avignon – Villeneuve-lès-Avignon – Home, placement reviews ' +
  'with three apprentices and the quarterly meeting of the regional training committee';
const LONG_MERCHANT = 'Société Coopérative des Libraires Indépendants Auvergne-Rhône-Alpes';
const LONG_CLAIMANT_NAME = 'Marie-Alexandrine de La Rochefoucauld-Montmorency';

async function enterLongNames(app: AppDriver): Promise<void> {
  const { t } = app;
  for (const { type, name, newName } of RENAMED_ITEMS) {
    await app.openSetting(t(`catalog.${type}.title`));
    await app.tapControl(name);
    await app.fillField(t('catalog.name'), newName);
    await app.saveForm();
    await app.closeScreen();
  }
  await app.openSetting(t('settings.reportDetails.title'));
  await app.fillField(t('settings.reportDetails.name'), LONG_CLAIMANT_NAME);
  await app.saveForm();
}

export async function captureLongContent(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await enterLongNames(app);
  await app.captureScreen('settings');
  await app.tapControl(t('catalog.dayType.title'));
  await app.captureScreen('day-types');
  await app.closeScreen();

  await app.openTab('Today');
  await app.fillField(t('common.hoursFor', { name: 'Visits' }), '10.75');
  await app.fillField(t('day.distance'), '4999.5');
  await app.fillField(t('day.note'), LONG_NOTE);
  await app.tapControl(t('common.actions.save'));
  await app.captureScreen('day');
  await app.openTab('Month');
  await app.captureScreen('month');

  await app.openTab('Receipts');
  await app.tapControl(t('receipts.list.reviewCount', { count: 1 }));
  await app.fillField(t('receipts.review.merchant'), LONG_MERCHANT);
  await app.fillField(t('receipts.review.invoiceAmount'), '1234567.89');
  await app.captureScreen('review');
  await app.tapControl(t('common.actions.confirm'));
  await app.captureScreen('receipts');

  await app.openTab('Preview');
  await app.captureScreen('preview');
  await app.tapControl(t('preview.seeVisuals'));
  await app.captureScreen('visuals');
}

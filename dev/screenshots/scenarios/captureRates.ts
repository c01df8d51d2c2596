import { describeMonthRange } from '../../../src/pages/rates/describeMonthRange';
import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

async function captureMileage(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.openSetting(t('rates.mileage.title'));
  await app.captureScreen('mileage');
  await app.tapControl(t('rates.start.title'));
  await app.tapControl(t('common.actions.nextMonth'));
  await app.captureScreen('starting-values');
  await app.saveForm();

  await app.tapControl(t('rates.mileage.editRates'));
  await app.captureScreen('tiers');
  await app.tapControl(t('rates.presets.open'));
  await app.captureOverlay('presets-sheet', t('common.actions.close'));
  await app.fillField(t('rates.tiers.rate'), '0.3');
  await app.scrollToText(t('rates.tiers.add'));
  await app.captureViewport('tiers-decreasing');
  await app.tapControl(t('common.actions.save'));
  await app.captureOverlay('range-dialog', t('rates.change.apply'));
  await app.waitForText(t('rates.mileage.editRates'));
  await app.closeScreen();
}

async function capturePeriods(app: AppDriver): Promise<void> {
  const { t } = app;
  const range = describeMonthRange({ startMonth: '2027-03', endMonth: null }, app);
  await app.openSetting(t('rates.periods.title'));
  await app.captureScreen('periods');
  await app.tapControl(t('rates.periods.add'));
  await app.tapControl(t('common.actions.previousMonth'));
  await app.captureOverlay('add-period-dialog-invalid');
  await app.tapControl(t('rates.periods.delete', { range }));
  await app.captureOverlay('delete-period-dialog');

  await app.tapControl(t('rates.currency.title'));
  await app.captureViewport('currency');
  await app.fillField(t('common.currency.search'), 'CHF');
  await app.tapControl(/^CHF/);
  await app.tapControl(t('common.actions.save'));
  await app.captureOverlay('currency-dialog', t('rates.currency.checkAction'));
  await app.tapControl(t('rates.tiers.title'));
  await app.tapControl(t('rates.presets.open'));
  await app.tapControl(t('rates.presets.countries.DE'));
  await app.captureOverlay('preset-currency-dialog');
}

export async function captureRates(app: AppDriver): Promise<void> {
  await openApp(app.page, 'sample');
  await app.openSetting(app.t('rates.reimbursement.title'));
  await app.captureScreen('allowance');
  await app.closeScreen();
  await captureMileage(app);
  await capturePeriods(app);
}

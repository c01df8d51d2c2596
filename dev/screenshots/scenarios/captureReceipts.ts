import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';

const CORRECTED_MERCHANT = 'Librairie Bellecour';

async function captureNewExpense(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await app.tapControl(t('receipts.actions.import'));
  await app.tapControl(t('receipts.import.expense'));
  await app.captureScreen('new-expense');
  await app.tapControl(t('receipts.review.date'));
  await app.captureScreen('date-sheet');
  await page.getByTestId('date-time-picker').fill('2027-02-26');
  await app.tapControl(t('common.actions.done'));
  await app.tapControl(t('receipts.review.changeCurrency', { currency: 'EUR' }));
  await app.fillField(t('common.currency.search'), 'CHF');
  await app.captureScreen('invoice-currency');
  await app.tapControl(/^CHF/);
  await app.tapControl(t('common.actions.confirm'));
  await app.captureScreen('new-expense-invalid');
  await app.closeScreen();
  await app.captureOverlay('discard-dialog', t('common.discard.confirm'));
}

export async function captureReceipts(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await app.openTab('Receipts');
  await app.captureScreen('list');
  await app.tapControl('Bureau Plus');
  await app.captureScreen('confirmed');
  await app.tapControl(t('receipts.delete.action'));
  await app.captureOverlay('delete-dialog');
  await app.closeScreen();

  await app.tapControl('Gare Centrale');
  await app.captureScreen('full-claim');
  await app.fillField(t('receipts.review.claimedAmount'), '50');
  await app.captureScreen('typed-claim');
  await app.tapControl(t('receipts.review.claimFullAmount'));
  await app.closeScreen();

  await captureNewExpense(app);

  await app.tapControl(t('receipts.list.reviewCount', { count: 1 }));
  await app.captureScreen('review');
  await app.tapControl(t('receipts.file.enlarge'));
  await app.waitForText('Librairie du Parc');
  await app.captureScreen('photo');
  await app.closeScreen();
  await app.fillField(t('receipts.review.merchant'), CORRECTED_MERCHANT);
  await app.tapControl(t('common.actions.confirm'));

  await app.openSetting(t('settings.home.correctionRules'));
  await app.captureScreen('corrections');
  await app.tapControl(t('receipts.rules.delete', { merchant: CORRECTED_MERCHANT }));
  await app.captureOverlay('delete-correction-dialog');
}

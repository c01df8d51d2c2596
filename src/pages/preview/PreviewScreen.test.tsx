import { screen } from '@testing-library/react-native';
import {
  createDayEntryFixture,
  createMonthArchiveFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import { enterText, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import {
  renderPreview,
  renderPreviewWithUnconfirmedReceipt,
} from '../../../test/support/renderPreview';
import { createReportContext } from '../../../test/support/reportContext';
import { updatePreferences } from '../../services/preferences/preferences';

it('shows the grand total and its three parts', async () => {
  await renderPreview();

  expect(screen.getByLabelText('Total to claim, €247.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Allowance, 2 days × €18.50, €37.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mileage, 400 km, €190.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Receipts, 1 confirmed, €20.00')).toBeOnTheScreen();
});

it('counts the days by status and by leave kind', async () => {
  await renderPreview();

  for (const label of ['2 Checked', '2 Draft', '27 Empty', '1 Leave', '1 Recovery']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('gives each day count a label that agrees with it', async () => {
  const context = await createReportContext();
  await updatePreferences(context, { language: 'fr' });
  await renderApp({}, context);

  await openTab('Aperçu');

  for (const label of ['2 Validés', '2 Brouillons', '27 Vides', '1 Congé']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it('explains the mileage amount', async () => {
  await renderPreview();

  expect(screen.getByText('5,200 km × €0.35 + €1,250.00')).toBeOnTheScreen();
});

it('lists an unconfirmed receipt without an amount', async () => {
  await renderPreviewWithUnconfirmedReceipt();

  const name = '1, Café Central, Not counted, Needs review, 1 Mar 2027, Books';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('updates when a day is edited from its row', async () => {
  await renderPreview();

  await pressButton(/^Tue,? 2 Mar/);
  await enterText('Hours for Admin', '2');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByText('17.5 h')).toBeOnTheScreen();
});

it('renders only the first rows of 500 receipts', async () => {
  const receipts = Array.from({ length: 500 }, (_, index) =>
    createReceiptFixture({ id: `receipt-${index}` }),
  );
  await renderPreview({ receipt: receipts });

  expect((await screen.findAllByText('Librairie du Parc')).length).toBeLessThan(30);
});

it('leads from an empty month to the calendar', async () => {
  await renderPreview();

  await pressButton('Next month');
  await pressButton('Fill in days');

  expect(await screen.findByRole('heading', { name: 'April' })).toBeOnTheScreen();
});

it('asks for an update when a newer version archived the month', async () => {
  const archive = createMonthArchiveFixture({ snapshotJson: '{"schemaVersion":99}' });
  await renderApp({ monthArchive: [archive] });

  await openTab('Preview');

  expect(await screen.findByText('Update Mensio to open this month')).toBeOnTheScreen();
});

it('shows a day that was saved while the tab was hidden', async () => {
  await renderPreview({ dayEntry: [createDayEntryFixture({ date: '2027-03-18' })] });
  await openTab('Today');
  await enterText('Route and purpose', 'Open day');
  await pressButton('Save');

  await openTab('Preview');

  expect(await screen.findByText('Open day')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createReceiptFixture } from '../../test/support/fixtures';
import { openTab, pressButton, pressControl, renderApp } from '../../test/support/renderApp';

async function openLanguages() {
  await openTab('Settings');
  await pressButton(/Language and currency/);
}

it('shows a hidden tab with the month that another tab selected', async () => {
  await renderApp({
    receipt: [createReceiptFixture({ month: '2027-04', merchant: 'April shop' })],
  });
  await openTab('Receipts');
  await openTab('Month');
  await pressButton('Next month');

  await openTab('Receipts');

  expect(await screen.findByText('April shop')).toBeOnTheScreen();
});

it('shows a hidden tab in the language that was selected meanwhile', async () => {
  await renderApp();
  await openLanguages();
  await pressControl('radio', 'Deutsch');
  await pressButton('Zurück');

  await openTab('Heute');

  expect(screen.getByRole('heading', { name: 'Donnerstag' })).toBeOnTheScreen();
});

it('selects the previous language again when the new one cannot be stored', async () => {
  const context = await renderApp();
  await openLanguages();
  const connection = await context.adapters.sqlite.openAppDatabase();
  await connection.executeScript('PRAGMA query_only = ON');

  await pressControl('radio', 'Deutsch');

  expect(await screen.findByRole('radio', { name: 'English', checked: true })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../../test/support/createTestContext';
import {
  createDayEntryFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../../test/support/fixtures';
import { openTab, pressButton, renderApp } from '../../../../test/support/renderApp';
import {
  renderPreview,
  renderPreviewWithUnconfirmedReceipt,
} from '../../../../test/support/renderPreview';

it.each([
  [/1 unchecked day/, { date: '2027-03-16', status: 'draft' }, 'Tuesday'],
  [/No mileage rate/, { km: 42 }, 'Mileage rates'],
  [/No allowance amount/, { allowance: true }, 'Allowance and rates'],
  [/Add your name/, {}, 'Report details'],
])('leads from %s to the screen concerned', async (warning, dayFields, expectedHeading) => {
  const day = createDayEntryFixture({ status: 'checked', ...dayFields });
  await renderPreview({ dayEntry: [day] }, await createTestContext());

  await pressButton(warning);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it.each([
  [/No mileage rate/, { km: 42 }],
  [/No allowance amount/, { allowance: true }],
])('leads from %s to the rate period of the report month', async (warning, dayFields) => {
  const records = {
    dayEntry: [createDayEntryFixture({ date: '2027-02-10', status: 'checked', ...dayFields })],
    ratePeriod: [createRatePeriodFixture({ startMonth: '2027-03' })],
  };
  await renderApp(records);
  await openTab('Preview');
  await pressButton('Previous month');

  await pressButton(warning);

  expect(await screen.findByText('Until February 2027')).toBeOnTheScreen();
});

it('warns about a confirmed receipt that is dated in another month', async () => {
  const receipts = [
    createReceiptFixture({ id: 'february', date: '2027-02-28' }),
    createReceiptFixture({ id: 'march', date: '2027-03-01' }),
  ];

  await renderPreview({ receipt: receipts }, await createTestContext());

  expect(await screen.findByText('1 receipt dated in another month')).toBeOnTheScreen();
});

it('leads from several unchecked days to their list', async () => {
  await renderPreview();

  await pressButton('2 unchecked days');

  expect(await screen.findByRole('heading', { name: 'Days to check' })).toBeOnTheScreen();
});

it('lets the user choose between several warnings', async () => {
  await renderPreviewWithUnconfirmedReceipt();

  await pressButton('2 unchecked days · 1 receipt to review');
  await pressButton(/^1 receipt to review/);

  expect(await screen.findByDisplayValue('Café Central')).toBeOnTheScreen();
});

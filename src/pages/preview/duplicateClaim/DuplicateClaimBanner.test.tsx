import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../../test/support/createTestContext';
import { createReceiptFixture } from '../../../../test/support/fixtures';
import { openTab, pressButton } from '../../../../test/support/renderApp';
import { renderPreview } from '../../../../test/support/renderPreview';
import { saveReceiptsWithFiles } from '../../../../test/support/reportContext';
import { archiveMonth } from '../../../services/archives/archiveMonth';

const BANNER_TITLE = /^Receipt already claimed in February 2027/;

// February archived a receipt of 20.00, which another device moved to March.
beforeEach(async () => {
  const context = await createTestContext();
  await saveReceiptsWithFiles(context, [{ month: '2027-02' }]);
  await archiveMonth(context, '2027-02');
  await renderPreview({ receipt: [createReceiptFixture({ month: '2027-03' })] }, context);
});

it('names the month that claims the receipt', async () => {
  expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('leaves the receipt out of the total', async () => {
  expect(await screen.findByLabelText('Total to claim, €0.00')).toBeOnTheScreen();
});

it('disappears when the receipt is kept in the archived month', async () => {
  await pressButton(BANNER_TITLE);

  await pressButton(/^Keep in February 2027/);

  expect(screen.queryByText(BANNER_TITLE, { includeHiddenElements: true })).toBeNull();
});

describe('moving the receipt', () => {
  async function moveToMarch() {
    await pressButton(BANNER_TITLE);
    await pressButton(/^Move to March 2027/);
    await pressButton('Reopen month');
  }

  it('adds it to the total', async () => {
    await moveToMarch();

    expect(await screen.findByLabelText('Total to claim, €20.00')).toBeOnTheScreen();
  });

  it('adds it to a receipt list that is already loaded', async () => {
    await openTab('Receipts');
    await screen.findByText('No receipts this month');
    await openTab('Preview');

    await moveToMarch();
    await openTab('Receipts');

    expect(await screen.findByText('Librairie du Parc')).toBeOnTheScreen();
  });
});

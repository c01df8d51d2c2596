import { fireEvent, screen } from '@testing-library/react-native';
import {
  createMonthArchiveFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import {
  BOOKSHOP_LINES,
  createPdfFile,
  createPhotoFile,
  suspendRecognition,
} from '../../../test/support/receiptFixtures';
import {
  importThroughSheet,
  renderReceiptsTab,
  waitForRecognition,
} from '../../../test/support/receiptScreenActions';
import {
  enterText,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../test/support/renderApp';
import { listStoredRecords } from '../../../test/support/seedRecords';

const HALF_PRICE_BOOKS = { ratePeriod: [createRatePeriodFixture({ pctBooks: 50 })] };

async function renderReview(records = {}, files = [createPhotoFile()]) {
  const context = await renderReceiptsTab(records);
  await importThroughSheet(context, files);
  await waitForRecognition();
  return context;
}

async function renderConfirmedReceipt(records = {}) {
  await renderReceiptsTab({ receipt: [createReceiptFixture()], ...records });
  await pressButton(/Librairie du Parc/);
  await screen.findByLabelText('Merchant');
}

function getClaimField() {
  return screen.getByLabelText('Claimed amount');
}

describe('the claimed amount', () => {
  it('acceptance 5: is suggested as 20.00 for books at 50%', async () => {
    await renderReview(HALF_PRICE_BOOKS);

    expect(getClaimField()).toHaveDisplayValue('€20.00');
  });

  it('acceptance 5: is stored as typed', async () => {
    const context = await renderReview(HALF_PRICE_BOOKS);

    await enterText('Claimed amount', '35.00');
    await pressButton('Confirm');

    await screen.findByText('1 confirmed');
    expect(await listStoredRecords(context, 'receipt')).toMatchObject([{ claimedAmount: 3500 }]);
  });

  it('follows the invoice again after a chip is chosen', async () => {
    await renderReview(HALF_PRICE_BOOKS);
    await enterText('Claimed amount', '35');

    await pressControl('radio', 'Books rule, 50%');
    await enterText('Invoice amount', '19,99');

    expect(getClaimField()).toHaveDisplayValue('€10.00');
  });

  it('has no chip for a category without a rule', async () => {
    await renderReview();

    expect(screen.queryByText(/full amount/i)).toBeNull();
  });

  it('returns from a typed amount to the full one for a category without a rule', async () => {
    await renderReview();
    await enterText('Claimed amount', '35');

    await pressButton('Claim the full amount');

    expect(getClaimField()).toHaveDisplayValue('€40.00');
  });

  it('is empty for an invoice in another currency', async () => {
    await renderReview();

    await pressButton('Invoice in EUR');
    await enterText('Search currencies', 'CHF');
    await pressControl('radio', /CHF/);

    expect(getClaimField()).toHaveDisplayValue('');
  });

  it('is not relabelled by a move to a month in another currency', async () => {
    const ratePeriod = createRatePeriodFixture({ startMonth: '2027-04', currency: 'GBP' });
    await renderReview({ ratePeriod: [ratePeriod] });
    await enterText('Claimed amount', '35');
    await pressButton(/^Date/);
    fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2027, 3, 2));

    await pressButton(/Move to April 2027/);

    await screen.findByText('Moved to April 2027');
    expect(getClaimField()).toHaveDisplayValue('£40.00');
  });
});

it('acceptance 6: suggests the corrected merchant and category for the next receipt', async () => {
  const context = await renderReview();
  await enterText('Merchant', 'Le Parc');
  await pressControl('radio', 'Equipment');
  await pressButton('Confirm');

  await importThroughSheet(context, [createPhotoFile(['LIBRAIRIE DU PARC', 'TOTAL 12,00'])]);

  await screen.findByText('Merchant and category learned from your last correction');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Le Parc');
  expect(screen.getByRole('radio', { name: 'Equipment' })).toBeChecked();
});

it('fills only the untouched fields when recognition finishes', async () => {
  const context = await renderReceiptsTab();
  const { finishRecognition } = suspendRecognition(context);
  await importThroughSheet(context);
  await enterText('Merchant', 'Café');

  await runAndSettle(() => finishRecognition(BOOKSHOP_LINES));

  await waitForRecognition();
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Café');
  expect(screen.getByLabelText('Invoice amount')).toHaveDisplayValue('€40.00');
});

it('names the missing fields on Confirm', async () => {
  await renderReview({}, [createPhotoFile([])]);

  await pressButton('Confirm');

  expect(screen.getByText('Enter the amount.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

it('moves on to the next receipt after Confirm', async () => {
  await renderReview({}, [createPhotoFile(), createPdfFile()]);

  await pressButton('Confirm');

  expect(await screen.findByText('2 of 2 to review')).toBeOnTheScreen();
});

it('warns when another receipt has the same date and amount', async () => {
  await renderReview({ receipt: [createReceiptFixture({ date: '2027-03-17' })] });

  expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
});

it('opens the original PDF', async () => {
  const file = createPdfFile();
  const { adapters } = await renderReview({}, [file]);

  await pressButton(/PDF invoice/);

  expect(adapters.sharing.sharedFiles).toMatchObject([{ fileType: 'pdf', bytes: file.bytes }]);
});

it('deletes the receipt after a confirmation', async () => {
  await renderReview();

  await pressButton('Delete receipt');
  await pressButton('Delete');

  expect(await screen.findByText('No receipts this month')).toBeOnTheScreen();
});

it('explains that the file is missing', async () => {
  await renderConfirmedReceipt();

  expect(await screen.findByText('The file is not on this phone')).toBeOnTheScreen();
});

it('is read-only in an archived month', async () => {
  await renderConfirmedReceipt({ monthArchive: [createMonthArchiveFixture()] });

  expect(getClaimField()).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button', { name: /^(Save|Confirm|Delete receipt)$/ })).toBeNull();
});

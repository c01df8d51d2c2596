import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../test/support/createTestContext';
import {
  createMonthArchiveFixture,
  createReceiptFixture,
  RECORD_FIXTURES,
} from '../../../test/support/fixtures';
import { createPhotoFile } from '../../../test/support/receiptFixtures';
import {
  importThroughSheet,
  pressShutter,
  renderReceiptsTab,
  waitForRecognition,
} from '../../../test/support/receiptScreenActions';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { listStoredRecords } from '../../../test/support/seedRecords';
import { pickReceiptFiles } from '../../services/receipts/pickReceiptFiles';

describe('the list', () => {
  it('totals only the receipts confirmed in the currency of the month', async () => {
    await renderReceiptsTab({
      receipt: [
        createReceiptFixture({ id: 'first', claimedAmount: 2000 }),
        createReceiptFixture({ id: 'second', claimedAmount: 1050 }),
        createReceiptFixture({ id: 'unconfirmed', status: 'needsReview', claimCurrency: null }),
        createReceiptFixture({ id: 'outdated', claimCurrency: 'BGN' }),
      ],
    });

    expect(await screen.findByText('€30.50')).toBeOnTheScreen();
    expect(screen.getAllByText('Needs review')).toHaveLength(2);
  });

  it('opens Review from the totals card', async () => {
    await renderReceiptsTab({ receipt: [createReceiptFixture({ status: 'needsReview' })] });

    await pressButton(/1 to review/);

    expect(await screen.findByText('1 of 1 to review')).toBeOnTheScreen();
  });

  it('offers neither Import nor Scan in an archived month', async () => {
    await renderReceiptsTab({ monthArchive: [createMonthArchiveFixture()] });

    expect(await screen.findByText('No receipts this month')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Import|Scan)$/ })).toBeNull();
  });
});

describe('importing', () => {
  it('names a file that could not be imported', async () => {
    const context = await renderReceiptsTab();

    await importThroughSheet(context, [{ name: 'empty.jpg', bytes: new Uint8Array() }]);

    expect(await screen.findByText('empty.jpg')).toBeOnTheScreen();
    expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
  });

  it('opens Review for photos picked while Android had destroyed the app', async () => {
    const context = await createTestContext();
    await pickReceiptFiles(context, '2027-03', 'photos');
    context.adapters.filePicker.setPendingPhotos([createPhotoFile()]);

    await renderApp({}, context);

    expect(await screen.findByDisplayValue('Librairie du Parc')).toBeOnTheScreen();
  });

  describe('acceptance 12: without camera access', () => {
    async function denyCameraAccess() {
      const context = await renderReceiptsTab();
      context.adapters.permissions.setPromptResponse('camera', 'denied');
      await pressButton('Scan');
      return context;
    }

    it('leads from the banner to system settings', async () => {
      const { adapters } = await denyCameraAccess();
      const openSettings = jest.spyOn(adapters.permissions, 'openSystemSettings');

      await pressButton(/Camera access is off/);

      expect(openSettings).toHaveBeenCalledTimes(1);
    });

    it('still imports a photo', async () => {
      const context = await denyCameraAccess();

      await importThroughSheet(context);

      expect(await screen.findByDisplayValue('Librairie du Parc')).toBeOnTheScreen();
    });
  });
});

describe('scanning', () => {
  it('confirms a receipt in three taps', async () => {
    const context = await renderReceiptsTab();

    await pressButton('Scan');
    await pressShutter(context);
    await waitForRecognition();
    await pressButton('Confirm');

    expect(await screen.findByText('1 confirmed')).toBeOnTheScreen();
  });

  it('reviews several receipts after Done', async () => {
    const context = await renderReceiptsTab();
    await pressButton('Scan');
    await pressControl('radio', 'Several');

    await pressShutter(context);
    await screen.findByText('1 receipt scanned');
    await pressShutter(context);
    await screen.findByText('2 receipts scanned');
    await pressButton('Done');

    expect(await screen.findByText('1 of 2 to review')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await renderReceiptsTab();
    await pressButton('Scan');

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
  });

  it('explains that the camera did not start', async () => {
    const { adapters } = await renderReceiptsTab();
    adapters.camera.isAvailable = false;

    await pressButton('Scan');

    expect(await screen.findByText('The camera did not start')).toBeOnTheScreen();
  });

  it('removes the banner when the user returns with camera access', async () => {
    const { adapters } = await renderReceiptsTab();
    adapters.permissions.setStatus('camera', 'denied');
    await pressButton('Scan');
    await screen.findByText('Camera access is off');

    adapters.permissions.setStatus('camera', 'granted');
    await runAndSettle(() => adapters.lifecycle.emitEvent('foreground'));

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });
});

describe('an expense without a receipt', () => {
  async function fillExpense() {
    const context = await renderReceiptsTab();
    await pressButton('Import');
    await pressButton(/^Expense without a receipt/);
    await enterText('Invoice amount', '3,5');
    await pressControl('radio', 'Travel');
    return context;
  }

  it.each([
    ['an empty', []],
    ['a filled', [createReceiptFixture()]],
  ])('opens from %s list in one tap', async (_state, receipt) => {
    await renderReceiptsTab({ receipt });

    await pressButton('Expense without a receipt');

    expect(await screen.findByRole('heading', { name: 'Expense' })).toBeOnTheScreen();
  });

  it('is stored on Confirm', async () => {
    const context = await fillExpense();

    await pressButton('Confirm');

    await screen.findByText('No receipt');
    expect(await listStoredRecords(context, 'receipt')).toMatchObject([
      { imagePath: null, date: '2027-03-18', claimedAmount: 350, status: 'confirmed' },
    ]);
  });

  it('leaves no row when discarded', async () => {
    const context = await fillExpense();

    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByText('No receipts this month');
    expect(await listStoredRecords(context, 'receipt')).toEqual([]);
  });
});

describe('learned corrections', () => {
  it('deletes a rule after a confirmation', async () => {
    await renderReceiptsTab({ correctionRule: [RECORD_FIXTURES.correctionRule] });
    await openTab('Settings');
    await pressButton(/^Learned corrections/);

    await pressButton('Delete the correction for Librairie du Parc');
    await pressButton('Delete');

    expect(await screen.findByText('Nothing learned yet')).toBeOnTheScreen();
  });
});

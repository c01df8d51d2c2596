import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import {
  createDayEntryFixture,
  createMonthArchiveFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { renderPreview } from '../../../test/support/renderPreview';
import { createReportContext, saveReceiptsWithFiles } from '../../../test/support/reportContext';
import { updatePreferences } from '../../services/preferences/preferences';

async function renderWithUnconfirmedReceipt() {
  const context = await createReportContext();
  await saveReceiptsWithFiles(context, [
    { id: 'receipt-2', merchant: 'Café Central', date: '2027-03-01', status: 'needsReview' },
  ]);
  return renderPreview({}, context);
}

async function waitForSharedFile({ adapters }: TestContext) {
  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  return adapters.sharing.sharedFiles[0];
}

describe('report', () => {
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
    await renderWithUnconfirmedReceipt();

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
});

describe('warnings', () => {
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
    await renderWithUnconfirmedReceipt();

    await pressButton('2 unchecked days · 1 receipt to review');
    await pressButton(/^1 receipt to review/);

    expect(await screen.findByDisplayValue('Café Central')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it.each(['Export ZIP', 'Archive month'])(
    'blocks %s while a receipt needs review',
    async (action) => {
      const { adapters } = await renderWithUnconfirmedReceipt();

      await pressButton(action);

      expect(await screen.findByText(/^1 receipt still needs review/)).toBeOnTheScreen();
      expect(adapters.pdfRenderer.documents).toEqual([]);
    },
  );

  it('shares the report and the ordered receipts once the receipt is confirmed', async () => {
    const context = await renderWithUnconfirmedReceipt();
    await pressButton('Export ZIP');
    await pressButton('Open receipt');
    await pressButton('Confirm');

    await pressButton('Export ZIP');

    const zip = await JSZip.loadAsync((await waitForSharedFile(context)).bytes);
    expect(zip.file(/./).map((file) => file.name)).toEqual([
      'report.pdf',
      'report.csv',
      'receipts/01_2027-03-01_cafe-central_40.00.jpg',
      'receipts/02_2027-03-02_librairie-du-parc_40.00.jpg',
    ]);
  });

  it('names the receipt whose file is missing', async () => {
    await renderPreview({ receipt: [createReceiptFixture({ id: 'taxi', merchant: 'Taxi Bleu' })] });

    await pressButton('Export ZIP');

    expect(await screen.findByText(/“Taxi Bleu · 02\/03\/2027 · €40.00”/)).toBeOnTheScreen();
  });

  it('exports once on a double tap', async () => {
    const context = await renderPreview();
    const button = screen.getByRole('button', { name: 'Export ZIP' });

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitForSharedFile(context);
    expect(context.adapters.pdfRenderer.documents).toHaveLength(1);
  });

  it('shares nothing after Cancel', async () => {
    const { adapters } = await renderPreview();
    let resumeExport;
    const freeByteCount = new Promise((resolve) => (resumeExport = () => resolve(Infinity)));
    jest.spyOn(adapters.fileStorage, 'getFreeByteCount').mockReturnValue(freeByteCount);
    await pressButton('Export ZIP');

    await pressButton('Cancel');
    await runAndSettle(resumeExport);

    await screen.findByRole('button', { name: 'Export ZIP', busy: false });
    expect(adapters.sharing.sharedFiles).toEqual([]);
  });

  it('says so when the storage is full', async () => {
    const { adapters } = await renderPreview();
    jest.spyOn(adapters.fileStorage, 'getFreeByteCount').mockResolvedValue(0);

    await pressButton('Export ZIP');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});

it('shows a day that was saved while the tab was hidden', async () => {
  await renderPreview({ dayEntry: [createDayEntryFixture({ date: '2027-03-18' })] });
  await openTab('Today');
  await enterText('Route and purpose', 'Open day');
  await pressButton('Save');

  await openTab('Preview');

  expect(await screen.findByText('Open day')).toBeOnTheScreen();
});

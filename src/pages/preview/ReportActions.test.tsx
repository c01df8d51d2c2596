import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { type TestContext } from '../../../test/support/createTestContext';
import { createReceiptFixture } from '../../../test/support/fixtures';
import { pressButton, runAndSettle } from '../../../test/support/renderApp';
import {
  renderPreview,
  renderPreviewWithUnconfirmedReceipt,
} from '../../../test/support/renderPreview';

async function waitForSharedFile({ adapters }: TestContext) {
  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  return adapters.sharing.sharedFiles[0];
}

it.each(['Export ZIP', 'Archive month'])(
  'blocks %s while a receipt needs review',
  async (action) => {
    const { adapters } = await renderPreviewWithUnconfirmedReceipt();

    await pressButton(action);

    expect(await screen.findByText(/^1 receipt still needs review/)).toBeOnTheScreen();
    expect(adapters.pdfRenderer.documents).toEqual([]);
  },
);

it('shares the report and the ordered receipts once the receipt is confirmed', async () => {
  const context = await renderPreviewWithUnconfirmedReceipt();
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

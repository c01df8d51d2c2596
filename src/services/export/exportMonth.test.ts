import { createImageBytes } from '../../../test/support/adapters/fakeDocuments';
import { createReceiptFixture } from '../../../test/support/fixtures';
import {
  createReportContext,
  exportAndUnzip,
  REPORT_MONTH,
  saveReceiptsWithFiles,
} from '../../../test/support/reportContext';
import { seedRecords } from '../../../test/support/seedRecords';
import { listFileUris } from '../../../test/support/storageState';
import { startPairedDevices } from '../../../test/support/sync/pairDevices';
import { CancellationError } from '../Progress';
import { exportMonth } from './exportMonth';

const RECEIPT_URI = 'file:///documents/receipts/receipt-1.jpg';

let context;

beforeEach(async () => {
  context = await createReportContext();
});

it('contains the report, then the files of the receipts in order', async () => {
  await saveReceiptsWithFiles(context, [
    { id: 'invoice', date: '2027-03-09', merchant: 'Free', imagePath: 'receipts/invoice.pdf' },
    { id: 'parking', date: '2027-03-05', imagePath: null },
  ]);

  const { zip } = await exportAndUnzip(context);

  expect(Object.keys(zip.files)).toEqual([
    'report.pdf',
    'report.csv',
    'receipts/01_2027-03-02_librairie-du-parc_40.00.jpg',
    'receipts/03_2027-03-09_free_40.00.pdf',
  ]);
});

it('copies a receipt byte for byte', async () => {
  const { zip, csvRows } = await exportAndUnzip(context);

  const bytes = await zip.file(csvRows.at(-1).File).async('uint8array');

  expect(bytes).toEqual(createImageBytes({ lines: ['receipt-1'] }));
});

it('leaves one ZIP and no temporary file after two simultaneous calls', async () => {
  await Promise.all([exportAndUnzip(context), exportAndUnzip(context)]);

  expect(listFileUris(context)).toEqual([
    RECEIPT_URI,
    'file:///cache/exports/Mensio_2027-03_zoe-martin.zip',
  ]);
});

it('reports progress for each entry', async () => {
  const onProgress = jest.fn();

  await exportMonth(context, REPORT_MONTH, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2, 3].map((completedCount) => ({ completedCount, totalCount: 3 })),
  );
});

it.each([{ status: 'pending' }, { status: 'needsReview' }, { claimCurrency: 'BGN' }])(
  'is blocked by a receipt with %j',
  async (overrides) => {
    await saveReceiptsWithFiles(context, [{ id: 'other', ...overrides }]);

    await expect(exportMonth(context, REPORT_MONTH)).rejects.toMatchObject({
      messageKey: 'export.errors.unconfirmedReceipts',
      values: { count: 1, receiptId: 'other' },
    });
  },
);

it('names a receipt whose file is missing', async () => {
  await context.adapters.fileStorage.deleteFile(RECEIPT_URI);

  await expect(exportMonth(context, REPORT_MONTH)).rejects.toMatchObject({
    messageKey: 'export.errors.missingFile',
    values: { receiptId: 'receipt-1', receipt: 'Librairie du Parc · 02/03/2027 · €40.00' },
  });
});

it('downloads a file that only the sync server has', async () => {
  const { server, phone, tablet } = await startPairedDevices();
  await phone.saveReceiptWithFile();
  await phone.syncOnce();
  await seedRecords(tablet, { receipt: [createReceiptFixture()] });

  const { zip } = await exportAndUnzip(tablet).finally(() => server.close());

  expect(await zip.file(/^receipts\//)[0].async('string')).toBe('photo');
});

it('does not export a file outside the receipts directory', async () => {
  await saveReceiptsWithFiles(context, [{ imagePath: 'receipts/../SQLite/mensio.db' }]);

  await expect(exportMonth(context, REPORT_MONTH)).rejects.toThrow('export.errors.missingFile');
});

it('refuses when the receipts exceed the free storage', async () => {
  jest.spyOn(context.adapters.fileStorage, 'getFreeByteCount').mockResolvedValue(10);

  await expect(exportMonth(context, REPORT_MONTH)).rejects.toThrow('common.errors.storageFull');
});

it.each([0, 1, 2, 3])('leaves no file when cancelled after %i entries', async (entryCount) => {
  const controller = new AbortController();

  const result = exportMonth(context, REPORT_MONTH, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === entryCount && controller.abort(),
  });

  await expect(result).rejects.toThrow(CancellationError);
  expect(listFileUris(context)).toEqual([RECEIPT_URI]);
});

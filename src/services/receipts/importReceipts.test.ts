import { Buffer } from 'node:buffer';
import { createTestContext } from '../../../test/support/createTestContext';
import { createMonthArchiveFixture, createReceiptFixture } from '../../../test/support/fixtures';
import { createPdfFile, createPhotoFile, importFiles } from '../../../test/support/receiptFixtures';
import { listStoredRecords, seedRecords } from '../../../test/support/seedRecords';
import { listFileUris } from '../../../test/support/storageState';
import { CancellationError } from '../Progress';
import { pickReceiptFiles, recoverPickedPhotos } from './pickReceiptFiles';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

it('creates pending receipts in the order of the selection', async () => {
  const { receiptIds } = await importFiles(context, [createPhotoFile(), createPdfFile()]);

  const receipts = await listStoredRecords(context, 'receipt');
  expect(receipts.sort((first, second) => first.order - second.order)).toMatchObject([
    { id: receiptIds[0], month: '2027-03', status: 'pending', order: 0 },
    { id: receiptIds[1], month: '2027-03', status: 'pending', order: 1 },
  ]);
});

it('leaves no file except the one that the receipt references', async () => {
  await importFiles(context, [createPhotoFile()]);

  const [receipt] = await listStoredRecords(context, 'receipt');
  expect(listFileUris(context)).toEqual([`file:///documents/${receipt.imagePath}`]);
});

it('stores a PDF byte for byte', async () => {
  const file = createPdfFile();

  await importFiles(context, [file]);

  expect([...context.adapters.fileStorage.files.values()]).toEqual([file.bytes]);
});

it.each([
  ['.pdf', createPdfFile([], 'invoice.jpg')],
  ['.jpg', createPhotoFile([], 'photo.pdf')],
])('chooses %s from the content and not from the name', async (expected, file) => {
  await importFiles(context, [file]);

  expect(listFileUris(context)[0].slice(-4)).toBe(expected);
});

it.each([
  ['empty.jpg', new Uint8Array(), 'receipts.errors.fileEmpty'],
  ['notes.jpg', Buffer.from('plain text'), 'receipts.errors.fileUnreadable'],
  ['truncated.pdf', Buffer.from('%PDF-1.7\n1 0 obj'), 'receipts.errors.fileUnreadable'],
  ['large.jpg', new Uint8Array(25 * 1024 * 1024 + 1), 'receipts.errors.fileTooLarge'],
])('names %s as failed and imports the next file', async (name, bytes, messageKey) => {
  const result = await importFiles(context, [{ name, bytes }, createPhotoFile()]);

  expect(result.failures).toMatchObject([{ fileName: name, error: { messageKey } }]);
  expect(await listStoredRecords(context, 'receipt')).toHaveLength(1);
});

it('reports a full disk, and not a damaged file, when the conversion has no space', async () => {
  jest.spyOn(context.adapters.imageProcessor, 'convertToJpeg').mockRejectedValue(new Error());
  jest.spyOn(context.adapters.fileStorage, 'getFreeByteCount').mockResolvedValue(0);

  const { failures } = await importFiles(context, [createPhotoFile()]);

  expect(failures[0].error.messageKey).toBe('common.errors.storageFull');
});

it('reports progress after each file', async () => {
  const onProgress = jest.fn();

  await importFiles(context, [createPhotoFile(), createPdfFile()], { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 1, totalCount: 2 },
    { completedCount: 2, totalCount: 2 },
  ]);
});

it('keeps only the finished receipts when the user cancels', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const resultPromise = importFiles(context, [createPhotoFile(), createPdfFile()], options);

  await expect(resultPromise).rejects.toBeInstanceOf(CancellationError);
  expect(await listStoredRecords(context, 'receipt')).toHaveLength(1);
  expect(listFileUris(context)).toHaveLength(1);
});

describe('a refused import', () => {
  const receipts = Array.from({ length: 499 }, (_, index) =>
    createReceiptFixture({ id: `receipt-${index}` }),
  );

  it.each([
    ['receipts.errors.tooManyFiles', 51, {}],
    ['receipts.errors.monthFull', 2, { receipt: receipts }],
    ['common.errors.monthArchived', 1, { monthArchive: [createMonthArchiveFixture()] }],
  ])('fails with %s and leaves no file', async (messageKey, fileCount, records) => {
    await seedRecords(context, records);

    const resultPromise = importFiles(context, Array(fileCount).fill(createPhotoFile()));

    await expect(resultPromise).rejects.toMatchObject({ messageKey });
    expect(listFileUris(context)).toEqual([]);
  });
});

it('succeeds although a temporary file cannot be deleted', async () => {
  jest.spyOn(context.adapters.fileStorage, 'deleteFile').mockRejectedValue(new Error('EIO'));

  const result = await importFiles(context, [createPhotoFile()]);

  expect(result).toEqual({ receiptIds: [expect.any(String)], failures: [] });
});

it('recovers photos picked across a restart for the month in which the picker opened', async () => {
  await pickReceiptFiles(context, '2027-01', 'photos');
  context.adapters.filePicker.setPendingPhotos([createPhotoFile()]);

  const request = await recoverPickedPhotos(await createTestContext(context.adapters));

  expect(request).toMatchObject({ month: '2027-01', files: [{ name: 'receipt.jpg' }] });
});

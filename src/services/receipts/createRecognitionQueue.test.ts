import { setImmediate as flushPromises } from 'node:timers/promises';
import { createImageBytes } from '../../../test/support/adapters/fakeDocuments';
import { createTestContext } from '../../../test/support/createTestContext';
import { createMonthArchiveFixture } from '../../../test/support/fixtures';
import {
  BOOKSHOP_LINES,
  CONFIRMED_FIELDS,
  createPdfFile,
  createPhotoFile,
  importFiles,
  suspendRecognition,
} from '../../../test/support/receiptFixtures';
import { listStoredRecords, seedRecords } from '../../../test/support/seedRecords';
import { confirmReceipt } from './confirmReceipt';
import { createRecognitionQueue } from './createRecognitionQueue';
import { deleteReceipt } from './deleteReceipt';
import { retryRecognition } from './retryRecognition';
import { rotateReceipt } from './rotateReceipt';

const RECOGNIZED_RECEIPT = {
  status: 'needsReview',
  merchant: 'Librairie du Parc',
  date: '2027-03-17',
  invoiceAmount: 4000,
  categoryId: 'books',
};
const EMPTY_RECEIPT = { status: 'needsReview', merchant: '', date: null, invoiceAmount: null };

let context;
let queue;

/** The fake adapters use no timers, so the queue is idle once the pending promises have run. */
async function listReceiptsWhenIdle() {
  await flushPromises();
  return listStoredRecords(context, 'receipt');
}

async function importWithSuspendedRecognition() {
  const { startPromise, finishRecognition } = suspendRecognition(context);
  const { receiptIds } = await importFiles(context, [createPhotoFile()]);
  await startPromise;
  return { receiptId: receiptIds[0], finishRecognition };
}

beforeEach(async () => {
  context = await createTestContext();
  queue = createRecognitionQueue(context);
  queue.start();
});

afterEach(() => queue.stop());

it.each([createPhotoFile(), createPdfFile()])('suggests the fields of $name', async (file) => {
  await importFiles(context, [file]);

  expect(await listReceiptsWhenIdle()).toMatchObject([RECOGNIZED_RECEIPT]);
});

it('pairs the labels and amounts of a photo by their positions', async () => {
  const lines = ['TOTAL\t12,40', 'ESPECES\t50,00', 'MERCI DE VOTRE VISITE', 'A BIENTOT'];

  await importFiles(context, [createPhotoFile(lines)]);

  expect(await listReceiptsWhenIdle()).toMatchObject([{ invoiceAmount: 1240 }]);
});

it('leaves the fields empty when the photo has no text', async () => {
  await importFiles(context, [createPhotoFile([])]);

  expect(await listReceiptsWhenIdle()).toMatchObject([EMPTY_RECEIPT]);
});

describe('when text recognition fails', () => {
  beforeEach(() => {
    jest.spyOn(context.adapters.recognizer, 'readImageText').mockRejectedValueOnce(new Error());
  });

  it('leaves the fields empty', async () => {
    await importFiles(context, [createPhotoFile()]);

    expect(await listReceiptsWhenIdle()).toMatchObject([EMPTY_RECEIPT]);
  });

  it('still uses the fiscal QR code', async () => {
    const bytes = createImageBytes({ qrCodes: ['t=20260701T1059&s=4100.00&fn=1&i=2&fp=3&n=1'] });

    await importFiles(context, [{ name: 'receipt.jpg', bytes }]);

    expect(await listReceiptsWhenIdle()).toMatchObject([{ invoiceAmount: 410_000 }]);
  });

  it('fills the fields after a retry', async () => {
    await importFiles(context, [createPhotoFile()]);
    const [receipt] = await listReceiptsWhenIdle();

    await retryRecognition(context, receipt.id);

    expect(await listReceiptsWhenIdle()).toMatchObject([RECOGNIZED_RECEIPT]);
  });
});

describe('while a recognition runs', () => {
  let receiptId;
  let finishRecognition;

  beforeEach(async () => {
    ({ receiptId, finishRecognition } = await importWithSuspendedRecognition());
  });

  it('does not start the next one', async () => {
    await importFiles(context, [createPhotoFile()]);
    await flushPromises();

    expect(context.adapters.recognizer.readImageText).toHaveBeenCalledTimes(1);
  });

  it('resumes it after a restart', async () => {
    context = await createTestContext(context.adapters);
    queue = createRecognitionQueue(context);

    queue.start();

    expect(await listReceiptsWhenIdle()).toMatchObject([RECOGNIZED_RECEIPT]);
  });

  it('writes nothing after stop', async () => {
    await queue.stop();
    finishRecognition(BOOKSHOP_LINES);

    expect(await listReceiptsWhenIdle()).toMatchObject([{ status: 'pending' }]);
  });

  it('resumes it when started again after stop', async () => {
    await queue.stop();

    queue.start();

    expect(await listReceiptsWhenIdle()).toMatchObject([RECOGNIZED_RECEIPT]);
  });

  it('keeps a confirmation', async () => {
    await confirmReceipt(context, receiptId, { ...CONFIRMED_FIELDS, merchant: 'Café' });
    finishRecognition(BOOKSHOP_LINES);

    expect(await listReceiptsWhenIdle()).toMatchObject([{ status: 'confirmed', merchant: 'Café' }]);
  });

  it('keeps a deletion', async () => {
    await deleteReceipt(context, receiptId);
    finishRecognition(BOOKSHOP_LINES);

    expect(await listReceiptsWhenIdle()).toEqual([]);
  });

  it('writes nothing to a month that becomes archived', async () => {
    await seedRecords(context, { monthArchive: [createMonthArchiveFixture()] });
    finishRecognition(BOOKSHOP_LINES);

    expect(await listReceiptsWhenIdle()).toMatchObject([{ status: 'pending', merchant: '' }]);
  });

  it('uses the text of the rotated photo after a rotation', async () => {
    await rotateReceipt(context, receiptId);
    finishRecognition(['SIDEWAYS', 'TOTAL 9,99']);

    expect(await listReceiptsWhenIdle()).toMatchObject([RECOGNIZED_RECEIPT]);
  });

  it('leaves the receipt pending, without a retry loop, when the write fails', async () => {
    const writeSpy = jest.spyOn(context.database, 'write').mockRejectedValue(new Error('EIO'));
    finishRecognition(BOOKSHOP_LINES);

    expect(await listReceiptsWhenIdle()).toMatchObject([{ status: 'pending' }]);
    expect(writeSpy).toHaveBeenCalledTimes(1);
  });
});

import { createTestContext } from '../../../test/support/createTestContext';
import {
  createMonthArchiveFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import { CONFIRMED_FIELDS, createPhotoFile } from '../../../test/support/receiptFixtures';
import { seedRecords } from '../../../test/support/seedRecords';
import { listFileUris } from '../../../test/support/storageState';
import { createEmptyReceipt } from '../../domain/receipt/createEmptyReceipt';
import { loadMonthlyReport } from '../report/loadMonthlyReport';
import { confirmExpense, confirmReceipt } from './confirmReceipt';
import { deleteReceipt } from './deleteReceipt';
import { loadReceipt } from './loadReceipts';
import { moveReceipt } from './moveReceipt';
import { retryRecognition } from './retryRecognition';
import { rotateReceipt } from './rotateReceipt';

const RECEIPT = createReceiptFixture();
const FILE_URI = 'file:///documents/receipts/receipt-1.jpg';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await context.adapters.fileStorage.writeBytes(FILE_URI, createPhotoFile().bytes);
  await seedRecords(context, { receipt: [RECEIPT] });
});

it.each([
  ['confirmReceipt', () => confirmReceipt(context, RECEIPT.id, CONFIRMED_FIELDS)],
  [
    'confirmExpense',
    () => confirmExpense(context, createEmptyReceipt('new', '2027-03'), CONFIRMED_FIELDS),
  ],
  ['deleteReceipt', () => deleteReceipt(context, RECEIPT.id)],
  ['moveReceipt', () => moveReceipt(context, RECEIPT.id, '2027-04')],
  ['retryRecognition', () => retryRecognition(context, RECEIPT.id)],
  ['rotateReceipt', () => rotateReceipt(context, RECEIPT.id)],
])('%s refuses an archived month', async (_, callService) => {
  await seedRecords(context, { monthArchive: [createMonthArchiveFixture()] });

  await expect(callService()).rejects.toThrow('common.errors.monthArchived');
});

describe('deleteReceipt', () => {
  it('removes the receipt and its file', async () => {
    await deleteReceipt(context, RECEIPT.id);

    expect(await loadReceipt(context, RECEIPT.id)).toBeNull();
    expect(listFileUris(context)).toEqual([]);
  });

  it('keeps a file that a snapshot references', async () => {
    const archive = createMonthArchiveFixture({
      month: '2027-02',
      receiptPaths: [RECEIPT.imagePath],
    });
    await seedRecords(context, { monthArchive: [archive] });

    await deleteReceipt(context, RECEIPT.id);

    expect(listFileUris(context)).toEqual([FILE_URI]);
  });
});

describe('moveReceipt', () => {
  it('appends the receipt to the other month', async () => {
    const aprilReceipt = createReceiptFixture({ id: 'april', month: '2027-04', order: 6 });
    await seedRecords(context, { receipt: [aprilReceipt] });

    await moveReceipt(context, RECEIPT.id, '2027-04');

    const receipt = await loadReceipt(context, RECEIPT.id);
    expect(receipt).toEqual({ ...RECEIPT, month: '2027-04', order: 7 });
  });

  it('asks for another review when the other month has another currency', async () => {
    const ratePeriod = createRatePeriodFixture({ startMonth: '2027-04', currency: 'CHF' });
    await seedRecords(context, { ratePeriod: [ratePeriod] });

    await moveReceipt(context, RECEIPT.id, '2027-04');

    const { receipts } = await loadMonthlyReport(context, '2027-04');
    expect(receipts).toMatchObject([{ status: 'needsReview' }]);
  });

  it('counts the receipt again when it returns from a month in another currency', async () => {
    const ratePeriod = createRatePeriodFixture({ startMonth: '2027-04', currency: 'CHF' });
    await seedRecords(context, { ratePeriod: [ratePeriod] });

    await moveReceipt(context, RECEIPT.id, '2027-04');
    await moveReceipt(context, RECEIPT.id, '2027-03');

    expect((await loadMonthlyReport(context, '2027-03')).grandTotal).toBe(2000);
  });

  it('refuses an archived destination', async () => {
    await seedRecords(context, { monthArchive: [createMonthArchiveFixture({ month: '2027-02' })] });

    const resultPromise = moveReceipt(context, RECEIPT.id, '2027-02');

    await expect(resultPromise).rejects.toThrow('common.errors.monthArchived');
  });
});

describe('rotateReceipt', () => {
  it('replaces the file with one at a new path', async () => {
    await rotateReceipt(context, RECEIPT.id);

    const { imagePath } = await loadReceipt(context, RECEIPT.id);
    expect(imagePath).not.toBe(RECEIPT.imagePath);
    expect(listFileUris(context)).toEqual([`file:///documents/${imagePath}`]);
  });

  it('keeps a confirmed receipt confirmed', async () => {
    await rotateReceipt(context, RECEIPT.id);

    expect(await loadReceipt(context, RECEIPT.id)).toMatchObject({ status: 'confirmed' });
  });
});

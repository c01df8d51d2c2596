import { createFilledDevice, transferBackup } from '../../test/support/backupFixtures';
import { createFaultInjector } from '../../test/support/createFaultInjector';
import { createTestContext } from '../../test/support/createTestContext';
import { createDayEntryFixture, createReceiptFixture } from '../../test/support/fixtures';
import {
  CONFIRMED_FIELDS,
  createPdfFile,
  createPhotoFile,
  importFiles,
} from '../../test/support/receiptFixtures';
import { createReportContext, REPORT_MONTH } from '../../test/support/reportContext';
import { readStorageState } from '../../test/support/storageState';
import { createEmptyDay } from '../domain/day/DayEntry';
import { archiveMonth } from './archives/archiveMonth';
import { createBackup } from './backup/createBackup';
import { restoreBackup } from './backup/restoreBackup';
import { applyActionToDays } from './days/applyActionToDays';
import { saveDayEntry } from './days/saveDayEntry';
import { exportMonth } from './export/exportMonth';
import { confirmReceipt } from './receipts/confirmReceipt';
import { deleteReceipt } from './receipts/deleteReceipt';
import { rotateReceipt } from './receipts/rotateReceipt';

const ZIP_STEPS = ['getFileSize', 'renderPdf', 'readBytes', 'writeChunk', 'close', 'moveFile'];

let adapters, backupUri;

function saveNewDay(context) {
  const day = createDayEntryFixture();
  return saveDayEntry(context, { baseDay: createEmptyDay(day.date), day }, 'draft');
}

function clearTwoDays(context) {
  return applyActionToDays(context, ['2027-03-01', '2027-03-02'], { kind: 'clear' });
}

async function importFileOrThrow(context, file) {
  const { failures } = await importFiles(context, [file]);
  if (failures.length > 0) {
    throw failures[0].error;
  }
}

beforeEach(async () => {
  const context = await createReportContext();
  const otherPhone = await createFilledDevice();
  await otherPhone.saveReceiptWithFile(createReceiptFixture({ id: 'other' }));
  backupUri = await transferBackup(otherPhone, context);
  adapters = context.adapters;
});

it.each([
  ['saving a day', saveNewDay, ['COMMIT']],
  ['clearing two days', clearTwoDays, ['COMMIT']],
  [
    'importing a photo',
    (context) => importFileOrThrow(context, createPhotoFile()),
    ['readBytes', 'convertToJpeg', 'moveFile', 'COMMIT'],
  ],
  [
    'importing a PDF',
    (context) => importFileOrThrow(context, createPdfFile()),
    ['moveFile', 'COMMIT'],
  ],
  [
    'confirming a receipt',
    (context) => confirmReceipt(context, 'receipt-1', CONFIRMED_FIELDS),
    ['COMMIT'],
  ],
  ['rotating a receipt', (context) => rotateReceipt(context, 'receipt-1'), ['moveFile', 'COMMIT']],
  ['deleting a receipt', (context) => deleteReceipt(context, 'receipt-1'), ['COMMIT']],
  ['exporting a month', (context) => exportMonth(context, REPORT_MONTH), ZIP_STEPS],
  ['archiving a month', (context) => archiveMonth(context, REPORT_MONTH), [...ZIP_STEPS, 'COMMIT']],
  ['creating a backup', createBackup, ['readBytes', 'moveFile']],
  [
    'restoring a backup',
    (context) => restoreBackup(context, backupUri),
    ['writeBytes', 'moveFile', 'COMMIT'],
  ],
])(
  '%s changes no row and no file when any step fails',
  async (_title, operation, expectedSteps) => {
    const { failEachStep } = createFaultInjector(adapters);
    let context = await createTestContext(adapters);
    const initialState = await readStorageState(adapters);

    async function restartAndCheckState() {
      context = await createTestContext(adapters);
      expect(await readStorageState(adapters)).toEqual(initialState);
    }

    const failedSteps = await failEachStep(() => operation(context), restartAndCheckState);

    expect(failedSteps).toEqual(expect.arrayContaining(expectedSteps));
  },
);

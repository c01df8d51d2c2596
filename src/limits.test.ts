import { JPEG_SIGNATURE } from '../test/support/adapters/fakeDocuments';
import { createTestContext } from '../test/support/createTestContext';
import { createDayEntryFixture, createReceiptFixture } from '../test/support/fixtures';
import { CONFIRMED_FIELDS, createPhotoFile, importFiles } from '../test/support/receiptFixtures';
import { seedRecords } from '../test/support/seedRecords';
import { createAmountSchema, createNameSchema } from './components/form/inputSchemas';
import { createEmptyDay } from './domain/day/DayEntry';
import { createEmptyReceipt } from './domain/receipt/createEmptyReceipt';
import { saveDayEntry } from './services/days/saveDayEntry';
import { loadLocalization } from './services/preferences/preferences';
import { confirmExpense } from './services/receipts/confirmReceipt';
import { importReceipt } from './services/receipts/importReceipt';

const MEGABYTE = 1024 * 1024;

let context, localization;

beforeEach(async () => {
  context = await createTestContext();
  localization = await loadLocalization(context);
});

function saveDay(overrides) {
  const day = createDayEntryFixture(overrides);
  return saveDayEntry(context, { baseDay: createEmptyDay(day.date), day }, 'draft');
}

function importPhotos(fileCount) {
  return importFiles(context, Array(fileCount).fill(createPhotoFile()));
}

function importPhotoOfSize(byteCount) {
  const bytes = new Uint8Array(byteCount);
  bytes.set(JPEG_SIGNATURE);
  const { uri } = context.adapters.filePicker.createPickedFile({ name: 'large.jpg', bytes });
  return importReceipt(context, '2027-03', uri);
}

async function fillMonth(receiptCount) {
  const receipt = Array.from({ length: receiptCount - 1 }, (_, index) =>
    createReceiptFixture({ id: `receipt-${index}` }),
  );
  await seedRecords(context, { receipt });
  await confirmExpense(context, createEmptyReceipt('last', '2027-03'), CONFIRMED_FIELDS);
}

/** Returns the text that the user sees, or `null` when `promise` resolves. */
async function getErrorMessage(promise) {
  try {
    await promise;
    return null;
  } catch (error) {
    return error.messageKey ? localization.t(error.messageKey, error.values) : error.message;
  }
}

describe.each([
  {
    max: 25 * MEGABYTE,
    step: 1,
    submitValue: importPhotoOfSize,
    message: 'The file is larger than 25 MB.',
  },
  { max: 50, step: 1, submitValue: importPhotos, message: 'Import at most 50 files at a time.' },
  { max: 500, step: 1, submitValue: fillMonth, message: 'A month holds at most 500 receipts.' },
  {
    max: 120,
    step: 1,
    submitValue: (length) => createNameSchema(localization).validate('x'.repeat(length)),
    message: 'Use at most 120 characters.',
  },
  {
    max: 2000,
    step: 1,
    submitValue: (length) => saveDay({ note: 'x'.repeat(length) }),
    message: '“Route and purpose” exceeds 2,000 characters',
  },
  {
    max: 9_999_999.99,
    step: 0.01,
    submitValue: (amount) => createAmountSchema(localization).validate(amount.toFixed(2)),
    message: 'The maximum is 9,999,999.99.',
  },
  {
    max: 5000,
    step: 0.01,
    submitValue: (km) => saveDay({ km }),
    message: 'Distance exceeds 5,000 km',
  },
  {
    max: 24,
    step: 0.25,
    submitValue: (hours) => saveDay({ hours: [{ categoryId: 'teaching', hours }] }),
    message: 'Total exceeds 24 h',
  },
])('$message', ({ max, step, submitValue, message }) => {
  it('is not shown at the limit', async () => {
    expect(await getErrorMessage(submitValue(max))).toBeNull();
  });

  it('is shown one step past the limit', async () => {
    expect(await getErrorMessage(submitValue(max + step))).toBe(message);
  });
});

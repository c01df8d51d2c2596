import type { ConfirmedFields } from '../../src/domain/receipt/ConfirmedFields';
import type { ReceiptSuggestion } from '../../src/domain/receipt/Receipt';
import type { ClaimRules } from '../../src/domain/receipt/claimedAmount';
import type { ProgressOptions } from '../../src/services/Progress';
import { importReceipts } from '../../src/services/receipts/importReceipts';
import type { SelectedFile } from './adapters/createFakeFilePicker';
import { createTextFragments } from './adapters/createFakeRecognizer';
import { createImageBytes, createPdfBytes } from './adapters/fakeDocuments';
import type { TestContext } from './createTestContext';
import { createCategoryFixture, createRatePeriodFixture } from './fixtures';

export const BOOKSHOP_LINES = ['LIBRAIRIE DU PARC', '17/03/2027 14:32', 'TOTAL 40,00'];

export const CONFIRMED_FIELDS: ConfirmedFields = {
  merchant: 'Librairie du Parc',
  date: '2027-03-17',
  invoiceAmount: 4000,
  invoiceCurrency: 'EUR',
  claimedAmount: 3500,
  categoryId: 'books',
};

/** Books are reimbursed at 50%, Meals has no percentage, and Equipment is archived. */
export const CLAIM_RULES: ClaimRules = {
  categories: [
    createCategoryFixture({ id: 'books', kind: 'expense', percentageField: 'pctBooks' }),
    createCategoryFixture({ id: 'meals', kind: 'expense' }),
    createCategoryFixture({ id: 'equipment', kind: 'expense', archived: true }),
  ],
  ratePeriod: createRatePeriodFixture({ pctBooks: 50 }),
};

export function createSuggestionFixture(
  overrides: Partial<ReceiptSuggestion> = {},
): ReceiptSuggestion {
  return {
    merchant: 'Librairie du Parc',
    date: '2027-03-02',
    amount: 4000,
    currency: null,
    categoryId: 'books',
    recognizedMerchant: 'Librairie du Parc',
    learnedFields: [],
    ...overrides,
  };
}

export function createPhotoFile(lines = BOOKSHOP_LINES, name = 'receipt.jpg'): SelectedFile {
  return { name, bytes: createImageBytes({ lines }) };
}

export function createPdfFile(lines = BOOKSHOP_LINES, name = 'invoice.pdf'): SelectedFile {
  return { name, bytes: createPdfBytes({ lines }) };
}

/** Imports `selectedFiles` into March 2027. */
export function importFiles(
  context: TestContext,
  selectedFiles: SelectedFile[],
  options?: ProgressOptions,
) {
  const files = selectedFiles.map(context.adapters.filePicker.createPickedFile);
  return importReceipts(context, { month: '2027-03', files }, options);
}

/** Makes the next text recognition wait until the test calls `finishRecognition`. */
export function suspendRecognition({ adapters }: TestContext) {
  let finishRecognition!: (lines: string[]) => void;
  const linesPromise = new Promise<string[]>((resolve) => {
    finishRecognition = resolve;
  });
  const startPromise = new Promise<void>((resolve) => {
    jest.spyOn(adapters.recognizer, 'readImageText').mockImplementationOnce(() => {
      resolve();
      return linesPromise.then(createTextFragments);
    });
  });
  return { startPromise, finishRecognition };
}

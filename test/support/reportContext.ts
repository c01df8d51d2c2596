import JSZip from 'jszip';
import Papa from 'papaparse';
import type { Receipt } from '../../src/domain/receipt/Receipt';
import { exportMonth } from '../../src/services/export/exportMonth';
import { createImageBytes } from './adapters/fakeDocuments';
import { createTestContext, type TestContext } from './createTestContext';
import {
  createCategoryFixture,
  createDayEntryFixture,
  createDayTypeFixture,
  createPlaceFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from './fixtures';
import { seedRecords } from './seedRecords';

export const REPORT_MONTH = '2027-03';

export const REPORT_RATES = createRatePeriodFixture({
  dailyAllowance: 1850,
  mileageTiers: [
    { toKm: 5000, ratePerKm: 0.6, fixedAmount: 0 },
    { toKm: null, ratePerKm: 0.35, fixedAmount: 125_000 },
  ],
});

/** Saves each receipt with a file whose text is the receipt's id. */
export async function saveReceiptsWithFiles(context: TestContext, overrides: Partial<Receipt>[]) {
  const { fileStorage } = context.adapters;
  const receipts = overrides.map(createReceiptFixture);
  for (const { id, imagePath } of receipts.filter((receipt) => receipt.imagePath)) {
    fileStorage.files.set(fileStorage.getDocumentUri(imagePath), createImageBytes({ lines: [id] }));
  }
  await seedRecords(context, { receipt: receipts });
}

/** `REPORT_MONTH` claims 247.00: 37.00 of allowance, 190.00 of mileage and a receipt of 20.00. */
export async function createReportContext() {
  const context = await createTestContext();
  await seedRecords(context, {
    category: [
      createCategoryFixture(),
      createCategoryFixture({ id: 'admin', name: 'Admin', color: '#1F9AA5', order: 1 }),
    ],
    place: [createPlaceFixture()],
    dayType: [createDayTypeFixture()],
    ratePeriod: [REPORT_RATES],
    mileageYear: [{ year: 2027, startMonth: '2027-01', startingKm: 4800, startingReimbursed: 0 }],
    reportDetails: [
      { id: 'default', name: 'Zoé Martin', organisation: 'Lire Ensemble', vehicle: '' },
    ],
    dayEntry: [
      createDayEntryFixture({
        date: '2027-03-01',
        hours: [
          { categoryId: 'admin', hours: 0.5 },
          { categoryId: 'teaching', hours: 7.5 },
        ],
        dayTypeId: 'course-day',
        placeId: 'campus',
        km: 275.5,
        allowance: true,
        status: 'checked',
        note: 'School visit',
      }),
      createDayEntryFixture({ date: '2027-03-02', km: 124.5, allowance: true }),
      createDayEntryFixture({
        date: '2027-03-03',
        hours: [],
        leaveKind: 'leave',
        status: 'checked',
      }),
      createDayEntryFixture({ date: '2027-03-31', hours: [], leaveKind: 'recovery' }),
    ],
  });
  await saveReceiptsWithFiles(context, [{}]);
  return context;
}

/** Exports `REPORT_MONTH` and returns the ZIP, its parsed CSV and the HTML behind its PDF. */
export async function exportAndUnzip(context: TestContext) {
  const { fileStorage, pdfRenderer } = context.adapters;
  const uri = await exportMonth(context, REPORT_MONTH);
  const zip = await JSZip.loadAsync(await fileStorage.readBytes(uri), { checkCRC32: true });
  const csv = await zip.file('report.csv').async('string');
  const csvRows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
  return { uri, zip, csv, csvRows, html: pdfRenderer.documents.at(-1).html };
}

import { createCategoryFixture, createDayEntryFixture } from '../../../test/support/fixtures';
import {
  createReportContext,
  exportAndUnzip,
  REPORT_MONTH,
  REPORT_RATES,
  saveReceiptsWithFiles,
} from '../../../test/support/reportContext';
import { findStoredRecord, seedRecords } from '../../../test/support/seedRecords';
import { listFileUris } from '../../../test/support/storageState';
import { assertMonthsOpen } from '../months/assertMonthsOpen';
import { loadMonthlyReport } from '../report/loadMonthlyReport';
import { archiveMonth } from './archiveMonth';
import { listArchives } from './listArchives';
import { reopenMonth } from './reopenMonth';

const OPEN_STATE = { archives: [], fileUris: ['file:///documents/receipts/receipt-1.jpg'] };

let context;

beforeEach(async () => {
  context = await createReportContext();
});

async function readState() {
  return { archives: await listArchives(context), fileUris: listFileUris(context) };
}

function findArchive() {
  return findStoredRecord(context, 'monthArchive', REPORT_MONTH);
}

async function changeNamesAndRates() {
  await seedRecords(context, {
    category: [
      createCategoryFixture({ name: 'Lessons' }),
      createCategoryFixture({ id: 'books', kind: 'expense', name: 'Literature' }),
    ],
    ratePeriod: [
      {
        ...REPORT_RATES,
        currency: 'CHF',
        dailyAllowance: 100,
        pctBooks: 1,
        pctReadingCourses: 1,
        pctEquipment: 1,
        mileageTiers: [{ toKm: null, ratePerKm: 1, fixedAmount: 0 }],
      },
    ],
  });
}

describe('archiving', () => {
  it('stores the totals and the path of the ZIP', async () => {
    await archiveMonth(context, REPORT_MONTH);

    const [, zipUri] = (await readState()).fileUris;
    expect(await findArchive()).toMatchObject({
      state: 'archived',
      zipPath: zipUri.replace('file:///documents/', ''),
      currency: 'EUR',
      grandTotal: 24_700,
      archivedAmount: 19_000,
      receiptPaths: ['receipts/receipt-1.jpg'],
    });
  });

  it('stores one ZIP for two simultaneous calls', async () => {
    await Promise.all([archiveMonth(context, REPORT_MONTH), archiveMonth(context, REPORT_MONTH)]);

    const { zipPath } = await findArchive();
    expect((await readState()).fileUris.slice(1)).toEqual([`file:///documents/${zipPath}`]);
  });

  it('is blocked by a receipt that needs review', async () => {
    await saveReceiptsWithFiles(context, [{ status: 'needsReview' }]);

    await expect(archiveMonth(context, REPORT_MONTH)).rejects.toThrow('unconfirmedReceipts');
  });

  it('leaves the month open when it changes while the ZIP is written', async () => {
    const { pdfRenderer } = context.adapters;
    const { renderPdf } = pdfRenderer;
    pdfRenderer.renderPdf = async (html, pageSize) => {
      await seedRecords(context, { dayEntry: [createDayEntryFixture()] });
      return renderPdf(html, pageSize);
    };

    await expect(archiveMonth(context, REPORT_MONTH)).rejects.toThrow('export.errors.monthChanged');
    expect(await readState()).toEqual(OPEN_STATE);
  });
});

describe('an archived month', () => {
  beforeEach(() => archiveMonth(context, REPORT_MONTH));

  it('is read-only', async () => {
    const result = context.database.read((session) => assertMonthsOpen(session, [REPORT_MONTH]));

    await expect(result).rejects.toThrow('common.errors.monthArchived');
  });

  it('is listed before older months', async () => {
    await archiveMonth(context, '2026-12');

    expect(await listArchives(context)).toMatchObject([
      { month: '2027-03', grandTotal: 24_700 },
      { month: '2026-12', grandTotal: 0 },
    ]);
  });

  it('re-exports the same CSV after names and rates change', async () => {
    const originalCsv = (await exportAndUnzip(context)).csv;

    await changeNamesAndRates();

    expect((await exportAndUnzip(context)).csv).toBe(originalCsv);
  });

  it('re-exports without writing a record', async () => {
    const listener = jest.fn();
    context.database.addChangeListener(listener);

    await exportAndUnzip(context);

    expect(listener).not.toHaveBeenCalled();
  });

  it('re-exports the stored ZIP when the file of a receipt is lost', async () => {
    await context.adapters.fileStorage.deleteFile(OPEN_STATE.fileUris[0]);

    expect((await exportAndUnzip(context)).zip.file(/^receipts\//)).toHaveLength(1);
  });

  it('loses its stored ZIP when reopened', async () => {
    await reopenMonth(context, REPORT_MONTH);

    expect(await readState()).toEqual(OPEN_STATE);
  });

  it('follows the current rates when reopened', async () => {
    await changeNamesAndRates();

    await reopenMonth(context, REPORT_MONTH);

    const report = await loadMonthlyReport(context, REPORT_MONTH);
    expect(report).toMatchObject({ currency: 'CHF', grandTotal: 40_200 });
  });

  it('reopens although its ZIP cannot be deleted', async () => {
    jest.spyOn(context.adapters.fileStorage, 'deleteFile').mockRejectedValue(new Error('EIO'));

    await reopenMonth(context, REPORT_MONTH);

    expect(await findArchive()).toMatchObject({ state: 'open', zipPath: null });
  });

  it('keeps its ZIP when reopening cannot write the record', async () => {
    const archivedState = await readState();
    await context.database.read(({ orm }) => orm.run('PRAGMA query_only = ON'));

    await expect(reopenMonth(context, REPORT_MONTH)).rejects.toThrow();
    expect(await readState()).toEqual(archivedState);
  });
});

import type { MonthArchive } from '../../src/domain/archive/MonthArchive';
import { createMonthArchive } from '../../src/domain/archive/createMonthArchive';
import { toIsoDate } from '../../src/domain/calendar/IsoDate';
import { getMonth, shiftMonth, type IsoMonth } from '../../src/domain/calendar/IsoMonth';
import { compareReceipts } from '../../src/domain/receipt/compareReceipts';
import { REPORT_SCHEMA_VERSION, type MonthlyReport } from '../../src/domain/report/MonthlyReport';
import { listStoredMonthReceipts } from '../../src/infrastructure/database/repositories/monthRepository';
import { saveRecord } from '../../src/infrastructure/database/writeRecords';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { loadMonthlyReport } from '../../src/services/report/loadMonthlyReport';

/** Stores an archive without a ZIP, as a restore does. */
function saveArchive(
  { database }: ServiceContext,
  report: MonthlyReport,
  overrides: Partial<MonthArchive> = {},
): Promise<void> {
  return database.write((transaction) => {
    const archive = createMonthArchive(report, '', transaction.writeTime);
    return saveRecord(transaction, 'monthArchive', { ...archive, zipPath: null, ...overrides });
  });
}

/** Stores the edit of a device that has not received the archive of `sourceMonth`. */
function moveLastReceipt(
  { database }: ServiceContext,
  sourceMonth: IsoMonth,
  targetMonth: IsoMonth,
): Promise<void> {
  return database.write(async (transaction) => {
    const receipts = await listStoredMonthReceipts(transaction, sourceMonth);
    const receipt = receipts.sort(compareReceipts).at(-1);
    if (!receipt) {
      throw new Error(`sourceMonth must have a receipt, received ${sourceMonth}`);
    }
    await saveRecord(transaction, 'receipt', { ...receipt, month: targetMonth });
  });
}

/**
 * Adds to the sample data what only a second device can cause: two receipts moved out of the
 * archived first month, and an earlier archive from a newer version of the app.
 */
export async function saveSampleConflicts(context: ServiceContext): Promise<void> {
  const currentMonth = getMonth(toIsoDate(context.adapters.clock.getCurrentTime()));
  const secondMonth = shiftMonth(currentMonth, -1);
  const firstMonth = shiftMonth(currentMonth, -2);

  const firstReport = await loadMonthlyReport(context, firstMonth);
  await moveLastReceipt(context, firstMonth, currentMonth);
  await moveLastReceipt(context, firstMonth, secondMonth);
  await saveArchive(context, await loadMonthlyReport(context, secondMonth));
  await saveArchive(context, firstReport);
  await saveArchive(context, await loadMonthlyReport(context, shiftMonth(firstMonth, -1)), {
    snapshotJson: JSON.stringify({ schemaVersion: REPORT_SCHEMA_VERSION + 1 }),
  });
}

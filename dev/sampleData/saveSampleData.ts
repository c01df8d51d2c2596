import { toIsoDate } from '../../src/domain/calendar/IsoDate';
import { getMonth, shiftMonth } from '../../src/domain/calendar/IsoMonth';
import type { RecordsByType, RecordType } from '../../src/domain/records/RecordType';
import type { Transaction } from '../../src/infrastructure/database/Database';
import { saveRecord } from '../../src/infrastructure/database/writeRecords';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { updatePreferences } from '../../src/services/preferences/preferences';
import { createSampleDays } from './createSampleDays';
import { createSampleReceipts } from './createSampleReceipts';
import { CATALOG, RATE_PERIOD, REPORT_DETAILS, WEEKLY_SCHEDULE } from './sampleCatalog';

const MONTH_OFFSETS = [-2, -1, 0];

async function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: RecordsByType[Type][],
): Promise<void> {
  for (const record of records) {
    await saveRecord(transaction, type, record);
  }
}

/** Stores three months of a trainer's work, ending today, and completes onboarding. */
export async function saveSampleData(context: ServiceContext): Promise<void> {
  const today = toIsoDate(context.adapters.clock.getCurrentTime());
  const months = MONTH_OFFSETS.map((offset) => shiftMonth(getMonth(today), offset));
  const receipts = await createSampleReceipts(context.adapters, months, today);

  await context.database.write(async (transaction) => {
    await saveRecords(transaction, 'category', CATALOG.categories);
    await saveRecords(transaction, 'place', CATALOG.places);
    await saveRecords(transaction, 'dayType', CATALOG.dayTypes);
    await saveRecords(transaction, 'shortcut', CATALOG.shortcuts);
    await saveRecord(transaction, 'weeklySchedule', WEEKLY_SCHEDULE);
    await saveRecord(transaction, 'ratePeriod', RATE_PERIOD);
    await saveRecord(transaction, 'reportDetails', REPORT_DETAILS);
    await saveRecords(transaction, 'dayEntry', createSampleDays(months, today));
    await saveRecords(transaction, 'receipt', receipts);
  });
  await updatePreferences(context, { isOnboarded: true });
}

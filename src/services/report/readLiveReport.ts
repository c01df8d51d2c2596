import type { TFunction } from 'i18next';
import { getYear, type IsoMonth } from '../../domain/calendar/IsoMonth';
import type { Catalog } from '../../domain/catalog/Catalog';
import type { RecordsByType } from '../../domain/records/RecordType';
import { DEFAULT_REPORT_DETAILS } from '../../domain/records/defaultRecords';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { buildMonthlyReport } from '../../domain/report/buildMonthlyReport';
import { localizeCatalog } from '../../i18n/localizeCatalog';
import type { Session } from '../../infrastructure/database/Database';
import { findRecord, listVersionedRecords } from '../../infrastructure/database/readRecords';
import {
  listMonthDays,
  listMonthReceipts,
} from '../../infrastructure/database/repositories/monthRepository';
import { readYearMileageInput } from './readYearMileageInput';

async function listItemsWithDeleted<Type extends 'category' | 'dayType' | 'place'>(
  session: Session,
  type: Type,
): Promise<RecordsByType[Type][]> {
  const records = await listVersionedRecords(session, type);
  return records.map((record) => record.data).sort((first, second) => first.order - second.order);
}

/** One device can delete an item while another uses it. The report still prints its name. */
async function readCatalogWithDeleted(session: Session): Promise<Catalog> {
  return {
    categories: await listItemsWithDeleted(session, 'category'),
    dayTypes: await listItemsWithDeleted(session, 'dayType'),
    places: await listItemsWithDeleted(session, 'place'),
    shortcuts: [],
  };
}

/** Builds the report of `month` from the current records, even when the month is archived. */
export async function readLiveReport(
  session: Session,
  month: IsoMonth,
  t: TFunction,
): Promise<MonthlyReport> {
  const details = await findRecord(session, 'reportDetails', DEFAULT_REPORT_DETAILS.id);
  return buildMonthlyReport({
    ...(await readYearMileageInput(session, getYear(month))),
    month,
    days: await listMonthDays(session, month),
    receipts: await listMonthReceipts(session, month),
    catalog: localizeCatalog(await readCatalogWithDeleted(session), t),
    details: details ?? DEFAULT_REPORT_DETAILS,
    unknownCategoryName: t('export.unknownCategory'),
  });
}

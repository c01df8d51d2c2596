import type { TFunction } from 'i18next';
import { getYear, type IsoMonth } from '../../domain/calendar/IsoMonth';
import { DEFAULT_REPORT_DETAILS } from '../../domain/records/defaultRecords';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { buildMonthlyReport } from '../../domain/report/buildMonthlyReport';
import { localizeCatalog } from '../../i18n/localizeCatalog';
import type { Session } from '../../infrastructure/database/Database';
import { findRecord } from '../../infrastructure/database/readRecords';
import { readCatalog } from '../../infrastructure/database/repositories/catalogRepository';
import {
  listMonthDays,
  listMonthReceipts,
} from '../../infrastructure/database/repositories/monthRepository';
import { readYearMileageInput } from './readYearMileageInput';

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
    catalog: localizeCatalog(await readCatalog(session), t),
    details: details ?? DEFAULT_REPORT_DETAILS,
    unknownCategoryName: t('export.unknownCategory'),
  });
}

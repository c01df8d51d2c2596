import type { TFunction } from 'i18next';
import { getYear, type IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { buildMonthlyReport } from '../../domain/report/buildMonthlyReport';
import { localizeCatalog } from '../../i18n/localizeCatalog';
import type { Session } from '../../infrastructure/database/Database';
import { readCatalog } from '../../infrastructure/database/repositories/catalogRepository';
import {
  listMonthDays,
  listMonthReceipts,
} from '../../infrastructure/database/repositories/monthRepository';
import { readReportDetails } from './readReportDetails';
import { readYearMileageInput } from './readYearMileageInput';

/** Builds the report of `month` from the current records, even when the month is archived. */
export async function readLiveReport(
  session: Session,
  month: IsoMonth,
  t: TFunction,
): Promise<MonthlyReport> {
  return buildMonthlyReport({
    ...(await readYearMileageInput(session, getYear(month))),
    month,
    days: await listMonthDays(session, month),
    receipts: await listMonthReceipts(session, month),
    catalog: localizeCatalog(await readCatalog(session), t),
    details: await readReportDetails(session),
    unknownCategoryName: t('export.unknownCategory'),
  });
}

import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { Catalog } from '../../domain/catalog/Catalog';
import type { RatePeriod } from '../../domain/rates/RatePeriod';
import { DEFAULT_REPORT_DETAILS } from '../../domain/records/defaultRecords';
import type { ReportDetails } from '../../domain/report/ReportDetails';
import type { WeeklySchedule } from '../../domain/schedule/WeeklySchedule';
import { findRecord, listRecords } from '../../infrastructure/database/readRecords';
import {
  readCatalog,
  readWeeklySchedule,
} from '../../infrastructure/database/repositories/catalogRepository';
import { listArchivedMonths } from '../../infrastructure/database/repositories/monthRepository';
import type { ServiceContext } from '../ServiceContext';

/** The small records that most screens need, which stay in memory while the app runs. */
export interface Settings {
  catalog: Catalog;
  ratePeriods: RatePeriod[];
  reportDetails: ReportDetails;
  weeklySchedule: WeeklySchedule;
  archivedMonths: IsoMonth[];
}

export function loadSettings({ database }: ServiceContext): Promise<Settings> {
  return database.read(async (session) => ({
    catalog: await readCatalog(session),
    ratePeriods: await listRecords(session, 'ratePeriod'),
    reportDetails:
      (await findRecord(session, 'reportDetails', 'default')) ?? DEFAULT_REPORT_DETAILS,
    weeklySchedule: await readWeeklySchedule(session),
    archivedMonths: await listArchivedMonths(session),
  }));
}

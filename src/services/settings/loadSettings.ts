import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { Catalog } from '../../domain/catalog/Catalog';
import type { RatePeriod } from '../../domain/rates/RatePeriod';
import type { ReportDetails } from '../../domain/report/ReportDetails';
import type { WeeklySchedule } from '../../domain/schedule/WeeklySchedule';
import { listRecords } from '../../infrastructure/database/readRecords';
import { listArchivedMonths } from '../../infrastructure/database/repositories/archiveRepository';
import {
  readCatalog,
  readWeeklySchedule,
} from '../../infrastructure/database/repositories/catalogRepository';
import type { ServiceContext } from '../ServiceContext';
import { readReportDetails } from '../report/readReportDetails';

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
    reportDetails: await readReportDetails(session),
    weeklySchedule: await readWeeklySchedule(session),
    archivedMonths: await listArchivedMonths(session),
  }));
}

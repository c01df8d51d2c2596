import type { ArchiveSummary } from '../../domain/archive/MonthArchive';
import { createDefaultMileageYear } from '../../domain/mileage/MileageYear';
import type { YearMileageInput } from '../../domain/mileage/calculateYearMileage';
import type { Session } from '../../infrastructure/database/Database';
import { findRecord, listRecords } from '../../infrastructure/database/readRecords';
import { listArchiveSummaries } from '../../infrastructure/database/repositories/archiveRepository';
import { listMonthDistances } from '../../infrastructure/database/repositories/yearRepository';

export async function readYearMileageInput(
  session: Session,
  year: number,
): Promise<YearMileageInput & { archives: ArchiveSummary[] }> {
  const mileageYear = await findRecord(session, 'mileageYear', String(year));
  return {
    mileageYear: mileageYear ?? createDefaultMileageYear(year),
    ratePeriods: await listRecords(session, 'ratePeriod'),
    distances: await listMonthDistances(session, year),
    archives: await listArchiveSummaries(session, year),
  };
}

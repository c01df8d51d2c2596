import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { findClosedArchive } from '../../infrastructure/database/repositories/archiveRepository';
import type { ServiceContext } from '../ServiceContext';
import { loadLocalization } from '../preferences/preferences';
import { parseSnapshot } from './parseSnapshot';
import { readLiveReport } from './readLiveReport';

/** Returns the snapshot of an archived month, or the live report of an open one. */
export async function loadMonthlyReport(
  context: ServiceContext,
  month: IsoMonth,
): Promise<MonthlyReport> {
  const { t } = await loadLocalization(context);
  return context.database.read(async (session) => {
    const archive = await findClosedArchive(session, month);
    return archive ? parseSnapshot(archive) : readLiveReport(session, month, t);
  });
}

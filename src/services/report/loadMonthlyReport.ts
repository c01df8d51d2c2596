import { omitSnapshotReceipts } from '../../domain/archive/omitSnapshotReceipts';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { findClosedArchive } from '../../infrastructure/database/repositories/archiveRepository';
import { listSnapshotReceiptClaims } from '../../infrastructure/database/repositories/claimRepository';
import type { ServiceContext } from '../ServiceContext';
import { loadLocalization } from '../preferences/preferences';
import { parseSnapshot } from './parseSnapshot';
import { readLiveReport } from './readLiveReport';

/**
 * Returns the snapshot of an archived month, or the live report of an open one. Both omit a
 * receipt that counts in another month.
 */
export async function loadMonthlyReport(
  context: ServiceContext,
  month: IsoMonth,
): Promise<MonthlyReport> {
  const { t } = await loadLocalization(context);
  return context.database.read(async (session) => {
    const archive = await findClosedArchive(session, month);
    if (!archive) {
      return readLiveReport(session, month, t);
    }
    const claims = await listSnapshotReceiptClaims(session, month);
    const duplicateIds = claims.map((claim) => claim.receiptId);
    return omitSnapshotReceipts(parseSnapshot(archive), duplicateIds);
  });
}

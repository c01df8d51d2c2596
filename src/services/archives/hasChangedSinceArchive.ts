import { matchesSnapshot } from '../../domain/archive/matchesSnapshot';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { findClosedArchive } from '../../infrastructure/database/repositories/archiveRepository';
import {
  listMonthDays,
  listStoredMonthReceipts,
} from '../../infrastructure/database/repositories/monthRepository';
import type { ServiceContext } from '../ServiceContext';
import { parseSnapshot } from '../report/parseSnapshot';

/**
 * Returns whether the days or receipts of an archived month differ from its snapshot, because an
 * edit arrived through sync or a restore. Returns `false` for an open month.
 */
export function hasChangedSinceArchive(
  { database }: ServiceContext,
  month: IsoMonth,
): Promise<boolean> {
  return database.read(async (session) => {
    const archive = await findClosedArchive(session, month);
    if (!archive) {
      return false;
    }
    const days = await listMonthDays(session, month);
    const receipts = await listStoredMonthReceipts(session, month);
    return !matchesSnapshot(parseSnapshot(archive), days, receipts);
  });
}

import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { Session } from '../../infrastructure/database/Database';
import { listArchivedMonths } from '../../infrastructure/database/repositories/archiveRepository';
import { LocalizedError } from '../LocalizedError';

/** Every service that edits a day or a receipt calls this inside its transaction. */
export async function assertMonthsOpen(session: Session, months: IsoMonth[]): Promise<void> {
  const archivedMonths = await listArchivedMonths(session);
  if (months.some((month) => archivedMonths.includes(month))) {
    throw new LocalizedError('common.errors.monthArchived');
  }
}

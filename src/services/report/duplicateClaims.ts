import type { ArchivedClaim } from '../../domain/archive/MonthArchive';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { listArchivedClaims } from '../../infrastructure/database/repositories/archiveRepository';
import { LocalizedError } from '../LocalizedError';
import type { ServiceContext } from '../ServiceContext';
import { loadLocalization } from '../preferences/preferences';

export interface MonthClaims {
  month: IsoMonth;
  receiptIds: string[];
}

export function getMonthClaims({ month, receipts }: MonthlyReport): MonthClaims {
  return { month, receiptIds: receipts.map((receipt) => receipt.id) };
}

/**
 * Returns another month's claim on one of `receiptIds`. One device can archive a month while
 * another, offline, moves a receipt out of it.
 */
export async function findDuplicateClaim(
  { database }: ServiceContext,
  { month, receiptIds }: MonthClaims,
): Promise<ArchivedClaim | null> {
  const [claim] = await database.read((session) => listArchivedClaims(session, receiptIds, month));
  return claim ?? null;
}

export async function assertNoDuplicateClaim(
  context: ServiceContext,
  report: MonthlyReport,
): Promise<void> {
  const claim = await findDuplicateClaim(context, getMonthClaims(report));
  if (claim) {
    const { formatMonth } = await loadLocalization(context);
    throw new LocalizedError('preview.blocked.duplicateClaim', {
      receiptId: claim.receiptId,
      month: formatMonth(claim.month, 'withYear'),
    });
  }
}

import type { ArchivedClaim } from '../../domain/archive/MonthArchive';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { Transaction } from '../../infrastructure/database/Database';
import {
  findClaimedReceipt,
  listDependentMonths,
  listMovedReceiptClaims,
  listSnapshotReceiptClaims,
} from '../../infrastructure/database/repositories/claimRepository';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

export interface MonthState {
  month: IsoMonth;
  isArchived: boolean;
}

/** Returns another month's claim on a receipt that the report of `month` therefore omits. */
export async function findDuplicateClaim(
  { database }: ServiceContext,
  { month, isArchived }: MonthState,
): Promise<ArchivedClaim | null> {
  const listClaims = isArchived ? listSnapshotReceiptClaims : listMovedReceiptClaims;
  const [claim] = await database.read((session) => listClaims(session, month));
  return claim ?? null;
}

/** Returns the archived months whose totals can rise when `month` is reopened. */
export function loadDependentMonths(
  { database }: ServiceContext,
  month: IsoMonth,
): Promise<IsoMonth[]> {
  return database.read((session) => listDependentMonths(session, month));
}

async function revertMove(transaction: Transaction, receiptId: string): Promise<void> {
  const receipt = await findClaimedReceipt(transaction, receiptId);
  if (receipt) {
    await saveRecord(transaction, 'receipt', receipt);
  }
}

/** Moves a receipt back to the month that archived it, so that it stays there after a Reopen. */
export function keepArchivedClaim({ database }: ServiceContext, receiptId: string): Promise<void> {
  return database.write((transaction) => revertMove(transaction, receiptId));
}

/** Moves each receipt of `month` that another month archived back to that month. */
export async function revertMovesToMonth(transaction: Transaction, month: IsoMonth): Promise<void> {
  for (const { receiptId } of await listMovedReceiptClaims(transaction, month)) {
    await revertMove(transaction, receiptId);
  }
}

import { and, eq, gt, inArray, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import type { ArchivedClaim } from '../../../domain/archive/MonthArchive';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import type { Cents } from '../../../domain/money/Cents';
import type { Receipt } from '../../../domain/receipt/Receipt';
import type { Session } from '../Database';
import { findRecord } from '../readRecords';
import { archivedClaims, receipts } from '../schema';

// One device can archive a month while another, offline, moves a receipt out of it. The receipt
// then counts only in the earliest month whose snapshot has it, whatever its stored `month`.
// The subqueries are literal SQL, because Drizzle drops table names from a select list.

/** The month in which a row of `receipts` counts. */
export const CLAIM_MONTH = sql<IsoMonth>`coalesce(
  (select min(claim.month) from archived_claims claim where claim.receipt_id = receipts.id),
  receipts.month
)`;

/** The part of `month_archives.grand_total` that counts in earlier months. */
export const DUPLICATE_AMOUNT = sql<Cents>`(
  select total(json_extract(snapshot_json, '$.receipts[' || receipt_index || '].claimedAmount'))
  from archived_claims
  where archived_claims.month = month_archives.month and first_month < month_archives.month
)`;

/** Matches the receipts that count in `month`. */
export function matchClaimMonth(session: Session, month: IsoMonth): SQL | undefined {
  const archivedIds = session.orm
    .select({ receiptId: archivedClaims.receiptId })
    .from(archivedClaims)
    .where(eq(archivedClaims.month, month));
  // CLAIM_MONTH has no index, so two indexed conditions narrow the rows first.
  const isCandidate = or(eq(receipts.month, month), inArray(receipts.id, archivedIds));
  return and(isCandidate, eq(CLAIM_MONTH, month));
}

/** Returns the receipt with `month` set to the month in which it counts. */
export async function findClaimedReceipt(
  session: Session,
  receiptId: string,
): Promise<Receipt | undefined> {
  const receipt = await findRecord(session, 'receipt', receiptId);
  const [claim] = await session.orm
    .select({ month: CLAIM_MONTH })
    .from(receipts)
    .where(eq(receipts.id, receiptId));
  return receipt && claim && { ...receipt, month: claim.month };
}

/** Returns the claims of other months on the receipts that were moved to `month`. */
export function listMovedReceiptClaims(
  session: Session,
  month: IsoMonth,
): Promise<ArchivedClaim[]> {
  return session.orm
    .select({ receiptId: receipts.id, month: CLAIM_MONTH })
    .from(receipts)
    .where(and(eq(receipts.month, month), isNull(receipts.deletedAt), ne(CLAIM_MONTH, month)))
    .orderBy(receipts.order);
}

/** Returns the later archived months that omit a receipt because it counts in `month`. */
export async function listDependentMonths(session: Session, month: IsoMonth): Promise<IsoMonth[]> {
  const rows = await session.orm
    .selectDistinct({ month: archivedClaims.month })
    .from(archivedClaims)
    .where(and(eq(archivedClaims.firstMonth, month), gt(archivedClaims.month, month)))
    .orderBy(archivedClaims.month);
  return rows.map((row) => row.month);
}

/** Returns the claims of earlier months on the receipts in the snapshot of `month`. */
export function listSnapshotReceiptClaims(
  session: Session,
  month: IsoMonth,
): Promise<ArchivedClaim[]> {
  return session.orm
    .select({ receiptId: archivedClaims.receiptId, month: archivedClaims.firstMonth })
    .from(archivedClaims)
    .where(and(eq(archivedClaims.month, month), lt(archivedClaims.firstMonth, month)));
}

import { and, between, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import type { MonthDayTotals, ReceiptGroupTotal } from '../../../domain/report/buildYearSummary';
import type { Session } from '../Database';
import { dayEntries, receipts } from '../schema';
import { CLAIM_MONTH } from './claimRepository';

const DAY_MONTH = sql<IsoMonth>`substr(${dayEntries.date}, 1, 7)`;
// km has at most two decimals, so a sum of whole hundredths has no floating-point error.
const KM_SUM = sql<number>`total(round(${dayEntries.km} * 100)) / 100`;
const HOURS_SUM = sql<number>`total((
  select total(json_extract(value, '$.hours')) from json_each(${dayEntries.hours})
))`;

function matchYearDays(year: number): SQL | undefined {
  return and(
    between(dayEntries.date, `${year}-01-01`, `${year}-12-31`),
    isNull(dayEntries.deletedAt),
  );
}

/** Returns the logged distance of each month of `year` that has a day. */
export function listMonthDistances(
  session: Session,
  year: number,
): Promise<{ month: IsoMonth; km: number }[]> {
  return session.orm
    .select({ month: DAY_MONTH, km: KM_SUM })
    .from(dayEntries)
    .where(matchYearDays(year))
    .groupBy(DAY_MONTH);
}

/** Returns the totals of each month of `year` that has a day. */
export function listMonthDayTotals(session: Session, year: number): Promise<MonthDayTotals[]> {
  return session.orm
    .select({
      month: DAY_MONTH,
      hours: HOURS_SUM,
      km: KM_SUM,
      allowanceDayCount: sql<number>`sum(${dayEntries.allowance})`,
      leaveDayCount: sql<number>`sum(${dayEntries.leaveKind} = 'leave')`,
      recoveryDayCount: sql<number>`sum(${dayEntries.leaveKind} = 'recovery')`,
    })
    .from(dayEntries)
    .where(matchYearDays(year))
    .groupBy(DAY_MONTH);
}

/** Totals the receipts of `openMonths`, without those that count in an archived month. */
export function listReceiptGroupTotals(
  session: Session,
  openMonths: IsoMonth[],
): Promise<ReceiptGroupTotal[]> {
  const { month, status, claimCurrency, claimedAmount, deletedAt } = receipts;
  return session.orm
    .select({ month, status, claimCurrency, claimedAmount: sql<number>`total(${claimedAmount})` })
    .from(receipts)
    .where(and(inArray(month, openMonths), isNull(deletedAt), eq(CLAIM_MONTH, month)))
    .groupBy(month, status, claimCurrency);
}

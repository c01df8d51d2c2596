import isDeepEqual from 'fast-deep-equal';
import type { NamedCatalog } from '../catalog/Catalog';
import type { DayEntry } from '../day/DayEntry';
import type { Receipt } from '../receipt/Receipt';
import type { MonthlyReport } from '../report/MonthlyReport';
import { buildDayLines, buildReceiptLines } from '../report/reportLines';

const EMPTY_CATALOG: NamedCatalog = { categories: [], dayTypes: [], shortcuts: [], places: [] };

/** Returns whether `days` and `receipts` give the lines of `snapshot`. A rename is no difference. */
export function matchesSnapshot(
  snapshot: MonthlyReport,
  days: readonly DayEntry[],
  receipts: readonly Receipt[],
): boolean {
  const unnamedDays = snapshot.days.map((day) => ({ ...day, dayTypeName: null, placeName: null }));
  const unnamedReceipts = snapshot.receipts.map((receipt) => ({ ...receipt, categoryName: null }));
  return (
    isDeepEqual(unnamedDays, buildDayLines(snapshot.month, days, EMPTY_CATALOG)) &&
    isDeepEqual(unnamedReceipts, buildReceiptLines(receipts, snapshot.currency, EMPTY_CATALOG))
  );
}

import type { AmountRow } from './AmountRow';
import { listCashPayments, listValues, type PrintedAmount } from './PrintedAmount';
import { isTotalRole } from './classifyLabel';

/** Consecutive rows that hold only words, and the rows of amounts that follow them. */
interface ColumnPair {
  labelRows: AmountRow[];
  amountRows: AmountRow[];
}

/** More amounts than this after one label are a column of prices that belongs to other lines. */
const MAX_AMOUNTS_PER_LABEL = 3;

function groupIntoColumnPairs(rows: AmountRow[]): ColumnPair[] {
  let pair: ColumnPair = { labelRows: [], amountRows: [] };
  const pairs = [pair];
  for (const row of rows) {
    const hasAmount = row.amounts.length > 0;
    if (row.hasWord && (hasAmount || pair.amountRows.length > 0)) {
      pair = { labelRows: [], amountRows: [] };
      pairs.push(pair);
    }
    if (hasAmount) {
      pair.amountRows.push(row);
    } else if (row.hasWord) {
      pair.labelRows.push(row);
    }
  }
  return pairs;
}

function applyLabel(row: AmountRow, labelRow: AmountRow | undefined): PrintedAmount[] {
  const role = row.role ?? labelRow?.role ?? null;
  return row.amounts.filter((cents) => cents > 0).map((cents) => ({ cents, role }));
}

function labelColumnPair({ labelRows, amountRows }: ColumnPair): PrintedAmount[] {
  const hasSeveralLabels = Boolean(labelRows.at(-2)?.role);
  if (hasSeveralLabels) {
    // The columns align at their ends, where a receipt prints its totals and payments.
    const offset = labelRows.length - amountRows.length;
    return amountRows.flatMap((row, index) => applyLabel(row, labelRows[index + offset]));
  }
  const labels = amountRows.length <= MAX_AMOUNTS_PER_LABEL ? labelRows.slice(-1) : [];
  return amountRows.flatMap((row, index) => applyLabel(row, labels[index]));
}

function labelFromBelow(row: AmountRow, index: number, rows: AmountRow[]): PrintedAmount[] {
  const nextRow = rows[index + 1];
  return applyLabel(row, !row.hasWord && nextRow?.amounts.length === 0 ? nextRow : undefined);
}

function isTotalPaid(amounts: PrintedAmount[]): boolean {
  const payments = new Set([...listValues(amounts, 'card'), ...listCashPayments(amounts)]);
  return amounts.some(({ role, cents }) => isTotalRole(role) && payments.has(cents));
}

/** Returns every non-zero amount, in printed order, with the role that its label gives it. */
export function labelAmounts(rows: AmountRow[]): PrintedAmount[] {
  const labelledFromAbove = groupIntoColumnPairs(rows).flatMap(labelColumnPair);
  // In a tilted photo, each amount can be read before its label.
  const labelledFromBelow = rows.flatMap(labelFromBelow);
  const isTilted = isTotalPaid(labelledFromBelow) && !isTotalPaid(labelledFromAbove);
  return isTilted ? labelledFromBelow : labelledFromAbove;
}

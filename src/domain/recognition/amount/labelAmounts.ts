import { isBareAmount, isBareLabel, type AmountRow } from './AmountRow';
import {
  findLargest,
  listCashPayments,
  listTotals,
  listValues,
  type PrintedAmount,
} from './PrintedAmount';

/** Consecutive rows that hold only words, and the rows of amounts that follow them. */
interface ColumnPair {
  labelRows: AmountRow[];
  amountRows: AmountRow[];
}

/** More amounts than this after one label are a column of prices that belongs to other lines. */
const MAX_AMOUNTS_PER_LABEL = 3;
const MAX_STACKED_FRACTION = 0.25;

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
  if (hasSeveralLabels || labelRows.length === amountRows.length) {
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
  return listTotals(amounts).some((total) => payments.has(total));
}

/** Returns whether amounts and text take turns, as opposed to forming columns. */
function isAlternating(rows: AmountRow[]): boolean {
  const stackedRows = rows.filter(
    (row, index) => isBareAmount(row) && isBareAmount(rows[index + 1]),
  );
  return stackedRows.length < rows.filter(isBareAmount).length * MAX_STACKED_FRACTION;
}

function countLabelsWithAmountAt(rows: AmountRow[], offset: number): number {
  return rows.filter((row, index) => isBareLabel(row) && isBareAmount(rows[index + offset])).length;
}

/** In a tilted photo, each amount is read before its label. */
function isTilted(
  rows: AmountRow[],
  fromAbove: PrintedAmount[],
  fromBelow: PrintedAmount[],
): boolean {
  if (isTotalPaid(fromAbove)) {
    return false;
  }
  if (isTotalPaid(fromBelow)) {
    return true;
  }
  const totalFromAbove = findLargest(listTotals(fromAbove));
  const isTaxOverTotal = findLargest(listValues(fromAbove, 'tax')) >= totalFromAbove;
  const pairsMoreLabels = countLabelsWithAmountAt(rows, -1) > countLabelsWithAmountAt(rows, 1);
  const hasLargerTotal = findLargest(listTotals(fromBelow)) > totalFromAbove;
  return isAlternating(rows) && hasLargerTotal && (pairsMoreLabels || isTaxOverTotal);
}

/** Returns every non-zero amount, in printed order, with the role that its label gives it. */
export function labelAmounts(rows: AmountRow[]): PrintedAmount[] {
  const fromAbove = groupIntoColumnPairs(rows).flatMap(labelColumnPair);
  const fromBelow = rows.flatMap(labelFromBelow);
  return isTilted(rows, fromAbove, fromBelow) ? fromBelow : fromAbove;
}

import type { Cents } from '../../money/Cents';
import type { ReceiptLine } from '../text/ReceiptLine';
import { classifyLabel, type AmountRole } from './classifyLabel';
import { readAmounts } from './readAmounts';

export interface PrintedAmount {
  cents: Cents;
  role: AmountRole | null;
}

interface Row {
  role: AmountRole | null;
  amounts: Cents[];
  hasWord: boolean;
}

/** Consecutive lines that hold only a label, and the bare amounts that follow them. */
interface ColumnPair {
  labelRows: Row[];
  amountRows: Row[];
}

const WORD = /[A-ZА-Я]{4}/;

function readRow({ foldedText }: ReceiptLine): Row {
  const role = classifyLabel(foldedText);
  return {
    role,
    amounts: readAmounts(foldedText),
    hasWord: role !== null || WORD.test(foldedText),
  };
}

function groupIntoColumnPairs(rows: Row[]): ColumnPair[] {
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

/** Aligns the two columns at their ends, where a receipt prints its totals and payments. */
function labelAmounts({ labelRows, amountRows }: ColumnPair): PrintedAmount[] {
  const isSingleLabel = !labelRows.at(-2)?.role;
  const offset = isSingleLabel ? labelRows.length - 1 : labelRows.length - amountRows.length;
  return amountRows.flatMap((row, index) => {
    const role = row.role ?? labelRows[index + offset]?.role ?? null;
    return row.amounts.map((cents) => ({ cents, role }));
  });
}

/** Returns every amount on the receipt, in printed order, with the role that its label gives it. */
export function listPrintedAmounts(lines: ReceiptLine[]): PrintedAmount[] {
  return groupIntoColumnPairs(lines.map(readRow)).flatMap(labelAmounts);
}

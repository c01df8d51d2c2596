import type { Cents } from '../../money/Cents';
import type { ReceiptLine } from '../text/ReceiptLine';
import { classifyLabel, type AmountRole } from './classifyLabel';
import { readAmounts } from './readAmounts';

export interface PrintedAmount {
  cents: Cents;
  role: AmountRole | null;
  lineIndex: number;
}

/** Returns every amount with the role of its label, on the same line or on the line above. */
export function listPrintedAmounts(lines: ReceiptLine[]): PrintedAmount[] {
  const rows = lines.map(({ foldedText }) => ({
    role: classifyLabel(foldedText),
    amounts: readAmounts(foldedText),
  }));
  return rows.flatMap((row, lineIndex) => {
    const previousRow = rows[lineIndex - 1];
    const role = row.role ?? (previousRow?.amounts.length === 0 ? previousRow.role : null);
    return row.amounts.map((cents) => ({ cents, role, lineIndex }));
  });
}

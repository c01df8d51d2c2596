import type { Cents } from '../../money/Cents';
import type { ReceiptLine } from '../text/ReceiptLine';
import { classifyLabel, isTotalRole, type AmountRole } from './classifyLabel';
import { readAmounts, readWholeAmounts } from './readAmounts';

/** A line of a receipt, reduced to its label and its amounts. */
export interface AmountRow {
  role: AmountRole | null;
  amounts: Cents[];
  hasWord: boolean;
}

const WORD = /[A-ZА-Я]{4}/;
const SPACE_BEFORE_NEXT_LABEL = /(?<=\d[.,]\d\d(?: ?€)?) (?=\(?[A-ZА-Я].*\d[.,]\d\d)/;

export function isBareLabel(row: AmountRow): boolean {
  return row.role !== null && row.amounts.length === 0;
}

export function isBareAmount(row: AmountRow | undefined): boolean {
  return row !== undefined && !row.hasWord && row.amounts.length > 0;
}

/** Splits `TOTAL 24,00 DONT TVA 1,25` after each amount, so that every amount has its own label. */
function splitTotalLine({ foldedText }: ReceiptLine): string[] {
  const [firstPart = '', ...otherParts] = foldedText.split(SPACE_BEFORE_NEXT_LABEL);
  return otherParts.length > 0 && isTotalRole(classifyLabel(firstPart))
    ? [firstPart, ...otherParts]
    : [foldedText];
}

function readAmountRow(foldedText: string): AmountRow {
  const role = classifyLabel(foldedText);
  return {
    role,
    amounts: readAmounts(foldedText),
    hasWord: role !== null || WORD.test(foldedText),
  };
}

export function readAmountRows(lines: ReceiptLine[]): AmountRow[] {
  const rowTexts = lines.flatMap(splitTotalLine);
  const rows = rowTexts.map(readAmountRow);
  const decimalAmounts = new Set(rows.flatMap((row) => row.amounts));
  return rows.map((row, index) => {
    if (row.amounts.length > 0 || !isTotalRole(row.role)) {
      return row;
    }
    // `250 €` on a receipt that also prints `2.50` has lost its decimal separator.
    const amounts = readWholeAmounts(rowTexts[index] ?? '').filter(
      (cents) => !decimalAmounts.has(cents / 100),
    );
    return { ...row, amounts };
  });
}

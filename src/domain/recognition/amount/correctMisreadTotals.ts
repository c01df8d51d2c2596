import type { Cents } from '../../money/Cents';
import { listRepeatedValues } from '../listRepeatedValues';
import type { PrintedAmount } from './PrintedAmount';
import { listItemSums } from './amountArithmetic';
import { isTotalRole } from './classifyLabel';

function foldSimilarDigits(cents: Cents): string {
  return String(cents).replace(/7/g, '1').replace(/[68]/g, '0');
}

/**
 * Corrects `SUBTOTAL 7.40, TOTAL 1.40` when the items add up to the subtotal and nothing repeats
 * the total. A total's large type is misread more often than ordinary type.
 */
export function correctMisreadTotals(amounts: PrintedAmount[]): PrintedAmount[] {
  const values = amounts.map(({ cents }) => cents);
  const itemSums = new Set(listItemSums(values));
  const repeatedValues = new Set(listRepeatedValues(values));
  return amounts.map((amount, index) => {
    const subtotal = amounts[index - 1];
    const isMisread =
      isTotalRole(amount.role) &&
      subtotal?.role === 'subtotal' &&
      itemSums.has(subtotal.cents) &&
      !repeatedValues.has(amount.cents) &&
      foldSimilarDigits(amount.cents) === foldSimilarDigits(subtotal.cents);
    return isMisread ? { ...amount, cents: subtotal.cents } : amount;
  });
}

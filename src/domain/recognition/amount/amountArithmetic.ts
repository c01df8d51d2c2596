import type { Cents } from '../../money/Cents';
import type { PrintedAmount } from './PrintedAmount';
import { isTotalRole } from './classifyLabel';

/** Three amounts that a receipt prints one after another. */
export type AmountTriple = [PrintedAmount, PrintedAmount, PrintedAmount];

const MAX_TAX_RATE = 0.28;
const CASH_ROUNDING_STEP_CENTS = 5;
const CENTS_PER_UNIT = 100;

export function listTriples(amounts: PrintedAmount[]): AmountTriple[] {
  return amounts.flatMap((first, index): AmountTriple[] => {
    const [second, third] = amounts.slice(index + 1, index + 3);
    return second && third ? [[first, second, third]] : [];
  });
}

/** Matches `12.40, 50.00, 37.60`. */
export function isCashPayment([total, cash, change]: AmountTriple): boolean {
  const isRoundAmount = cash.role === null && cash.cents % CENTS_PER_UNIT === 0;
  const isCash = cash.role === 'cash' || change.role === 'change' || isRoundAmount;
  return isCash && cash.cents - change.cents === total.cents;
}

/** Matches `60.31, -0.01, 60.30`. */
function isCashRounding([total, rounding, roundedTotal]: AmountTriple): boolean {
  return (
    rounding.cents < CASH_ROUNDING_STEP_CENTS &&
    roundedTotal.cents % CASH_ROUNDING_STEP_CENTS === 0 &&
    Math.abs(total.cents - roundedTotal.cents) === rounding.cents
  );
}

/** Matches `TOTAL 44.45, COUPON 1.53, TOTAL 42.92`. */
function isDiscount([total, discount, reducedTotal]: AmountTriple): boolean {
  return (
    total.role !== 'amountDue' &&
    (discount.role === null || discount.role === 'unrelated') &&
    isTotalRole(reducedTotal.role) &&
    total.cents - discount.cents === reducedTotal.cents
  );
}

/** Matches `AMOUNT 40.00, TIP 6.00, TOTAL 46.00`, and the same with a tax. */
function isSurcharge([base, surcharge, total]: AmountTriple): boolean {
  return (
    (surcharge.role === 'tip' || surcharge.role === 'tax') &&
    (isTotalRole(total.role) || total.role === 'card' || total.role === 'cash') &&
    base.cents + surcharge.cents === total.cents
  );
}

/** Matches `44.45, 1.53, 42.92` in a column without labels, when a payment of `42.92` follows. */
function isUnlabelledDiscount(triple: AmountTriple, payment: PrintedAmount | undefined): boolean {
  const [total, discount, reducedTotal] = triple;
  return (
    triple.every(({ role }) => role === null) &&
    discount.cents < reducedTotal.cents &&
    total.cents - discount.cents === reducedTotal.cents &&
    payment?.cents === reducedTotal.cents
  );
}

/** Returns each total with its discount, tax, tip or rounding, and the total that replaces it. */
export function listAdjustments(amounts: PrintedAmount[]): AmountTriple[] {
  return listTriples(amounts).filter(
    (triple, index) =>
      isCashRounding(triple) ||
      isDiscount(triple) ||
      isUnlabelledDiscount(triple, amounts[index + triple.length]) ||
      isSurcharge(triple),
  );
}

/** Returns the gross amount of each triple of net, tax and gross, in whichever order. */
export function listGrossAmounts(amounts: PrintedAmount[]): Cents[] {
  return listTriples(amounts).flatMap((triple) => {
    const [tax = 0, net = 0, gross = 0] = triple
      .map((amount) => amount.cents)
      .sort((first, second) => first - second);
    return tax + net === gross && tax <= net * MAX_TAX_RATE ? [gross] : [];
  });
}

/**
 * Returns each value that is the sum of two or more consecutive values before it. One other value,
 * such as a misread total, may stand between them.
 */
export function listItemSums(values: Cents[]): Cents[] {
  const prefixSums = [0];
  for (const value of values) {
    prefixSums.push((prefixSums.at(-1) ?? 0) + value);
  }
  const prefixSumSet = new Set(prefixSums);
  const isSumEndingAt = (value: Cents, endIndex: number): boolean =>
    values[endIndex - 1] !== value && prefixSumSet.has((prefixSums[endIndex] ?? 0) - value);
  return values.filter(
    (value, index) => isSumEndingAt(value, index) || isSumEndingAt(value, index - 1),
  );
}

import { MAX_AMOUNT_CENTS } from '../../limits';
import type { Cents } from '../../money/Cents';

const INTEGER = String.raw`[1-9]\d{0,2}(?:[.,']\d{3})+|\d{1,7}`;
/** Excludes parts of dates, times, phone numbers and longer numbers, and percentages. */
const AMOUNT = new RegExp(
  String.raw`(?<!\d[.,:/]?)(${INTEGER}) ?[.,] ?(\d\d)(?![.,:/]?\d| ?%)`,
  'g',
);

/** Returns the amounts in `foldedText`, from left to right and without their signs. */
export function readAmounts(foldedText: string): Cents[] {
  return [...foldedText.matchAll(AMOUNT)]
    .map(([amountText]) => Number(amountText.replace(/\D/g, '')))
    .filter((cents) => cents <= MAX_AMOUNT_CENTS);
}

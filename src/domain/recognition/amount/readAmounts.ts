import { MAX_AMOUNT_CENTS } from '../../limits';
import type { Cents } from '../../money/Cents';

/** Rewrites other notations to one with an integer part, a decimal separator and two decimals. */
const NOTATION_REPLACEMENTS: [RegExp, string][] = [
  // `12,4O`
  [/(?<=\d[.,][\dO]?)O(?![A-NP-Z])|(?<=\d)O(?=[.,]\d)/g, '0'],
  // `12€50`
  [/(\d)€(\d\d)(?![.,]?\d)/g, '$1,$2'],
  // `=2385-83`
  [/(=\d+)-(\d\d)/g, '$1,$2'],
  // `12,-`
  [/(\d)[.,][-–](?!\d)/g, '$1,00'],
  // `$.74`
  [/(^|\$|[A-Z:] )[.,](\d\d)/g, '$1 0.$2'],
  // `1 932.00`
  [/(?<![\d.,])([1-9]\d{0,2}) (\d{3}[.,]\d\d)/g, '$1$2'],
];
const INTEGER = String.raw`[1-9]\d{0,2}(?:[.,']\d{3})+|\d{1,7}`;
/** Excludes parts of dates, times, phone numbers and longer numbers, and percentages. */
const AMOUNT = new RegExp(
  String.raw`(?<!\d[.,:/]?)(?:${INTEGER}) ?[.,] ?\d\d(?![.,:/]?\d| ?%)`,
  'g',
);

/** Returns the amounts in `foldedText`, from left to right and without their signs. */
export function readAmounts(foldedText: string): Cents[] {
  const text = NOTATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldedText,
  );
  return (text.match(AMOUNT) ?? [])
    .map((amountText) => Number(amountText.replace(/\D/g, '')))
    .filter((cents) => cents <= MAX_AMOUNT_CENTS);
}

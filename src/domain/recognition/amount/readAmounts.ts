import { MAX_AMOUNT_CENTS } from '../../limits';
import type { Cents } from '../../money/Cents';
import { foldText } from '../text/foldText';

/** Rewrites other notations to one with an integer part, a decimal separator and two decimals. */
const NOTATION_REPLACEMENTS: [RegExp, string][] = [
  // `12,4O`
  [/(?<=\d[.,][\dO]?)O(?![A-NP-Z])|(?<=\d)O(?=[.,]\d)/g, '0'],
  // `12€50`
  [/(\d)€(\d\d)(?![.,]?\d)/g, '$1,$2'],
  // `=2385-83`
  [/(=\d+)-(\d\d)/g, '$1,$2'],
  // `33-71 EUR`
  [/(\d)-(\d\d ?(?:€|EUR))/g, '$1,$2'],
  // `12,-`
  [/(\d)[.,][-–](?!\d)/g, '$1,00'],
  // `$.74`
  [/(^|\$|[A-Z:] )[.,](\d\d)/g, '$1 0.$2'],
  // `1 932.00`
  [/(?<![\d.,])([1-9]\d{0,2})(?: (\d{3}))? (\d{3}[.,]\d\d)/g, '$1$2$3'],
];
const INTEGER = String.raw`[1-9]\d{0,2}(?:[.,'’]\d{3})+|\d{1,7}`;
/** Excludes parts of dates, times, phone numbers and longer numbers, and percentages. */
const AMOUNT = new RegExp(
  String.raw`(?<!\d[.,:/]?)(?:${INTEGER}) ?[.,] ?\d\d(?![.,:/]?\d| ?%)`,
  'g',
);
const CURRENCY_SUFFIX = foldText('[€₽₴]|eur|lei|руб|грн|лв');
const WHOLE_AMOUNT = new RegExp(
  String.raw`(?<=[$£€] ?)\d{1,6}$|(?<![\d.,] ?)\d{1,3}(?: ?\d{3})?(?= ?(?:${CURRENCY_SUFFIX}))`,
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

/** Returns the amounts without decimals, such as `40 €`, which only a currency tells from counts. */
export function readWholeAmounts(foldedText: string): Cents[] {
  const amountTexts = foldedText.match(WHOLE_AMOUNT) ?? [];
  return amountTexts.map((amountText) => Number(amountText.replace(' ', '')) * 100);
}

import * as keywords from './amountKeywords';

export type AmountRole =
  | 'amountDue'
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'cash'
  | 'card'
  | 'change'
  | 'rounding'
  | 'tip'
  | 'unrelated';

/** The first match decides: `TOTAL SAVINGS` is unrelated and `RENDU ESPECES` is change. */
const ROLE_PATTERNS: [AmountRole, RegExp][] = [
  ['unrelated', keywords.UNRELATED],
  ['change', keywords.CHANGE],
  ['subtotal', keywords.SUBTOTAL],
  ['tax', keywords.TAX],
  ['tip', keywords.TIP],
  ['amountDue', keywords.AMOUNT_DUE],
  ['rounding', keywords.ROUNDING],
  ['card', keywords.CARD],
  ['cash', keywords.CASH],
  ['total', keywords.TOTAL],
];

const TOTAL_OF_ONE_TAX_RATE = new RegExp(`(?:${keywords.TOTAL.source}) ?[\\d.,]{1,5} ?%`);

export function isTotalRole(role: AmountRole | null): boolean {
  return role === 'amountDue' || role === 'total';
}

/** Distinguishes `TOTAL INCL. VAT` from `VAT INCLUDED IN TOTAL` by the order of the keywords. */
function isInclusiveTotal(foldedText: string): boolean {
  const inclusionIndex = foldedText.search(keywords.INCLUDING);
  const subject = foldedText.slice(0, Math.max(inclusionIndex, 0));
  return keywords.TOTAL.test(subject);
}

/** Returns the role of the amount that `foldedText` labels, or `null` when it is not a label. */
export function classifyLabel(foldedText: string): AmountRole | null {
  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(foldedText))?.[0];
  if (!role) {
    return null;
  }
  if (TOTAL_OF_ONE_TAX_RATE.test(foldedText)) {
    return 'subtotal';
  }
  return isInclusiveTotal(foldedText) ? 'amountDue' : role;
}

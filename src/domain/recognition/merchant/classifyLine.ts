import type { ReceiptLine } from '../text/ReceiptLine';
import { CONTACT, RECIPIENT, STREET } from './merchantKeywords';

export type LineKind = 'price' | 'recipient' | 'address' | 'contact' | 'text';

const PRICE = /(?<![\d.])\d+[.,]\d\d(?![.\d])/;
const POSTAL_CODE = /^(?:[A-Z] ?- ?\d{4,5}|\d{5}|\d{4}-\d{3})[ ,]?[A-Z0][A-Z]|[A-Z]{2} ?\d{5}$/;
/** `HAUPTSTR. 4`, and `12MAINST` with its spaces lost. */
const COMPOUND_STREET = /(?:STR|WEG)\.? ?\d|^\d.*(?:ST|RD|AVE|BLVD|HWY|DR)\b/;
const LETTERHEAD_SEPARATOR = / [-–|•·] /;
const HOUSE_NUMBER = /^\d+ | \d{1,3}$/;

function isAddress(foldedText: string, nextText: string, isFirstLine: boolean): boolean {
  // `ROUTE 66 DINER` is a name when the street follows it.
  if (isFirstLine && STREET.test(nextText)) {
    return false;
  }
  const streetIndex = foldedText.search(STREET);
  return (
    (streetIndex === 0 && !isFirstLine) ||
    (streetIndex >= 0 && /[\d,]/.test(foldedText)) ||
    COMPOUND_STREET.test(foldedText) ||
    POSTAL_CODE.test(foldedText) ||
    (HOUSE_NUMBER.test(foldedText) && POSTAL_CODE.test(nextText))
  );
}

export function classifyLine(
  { foldedText }: ReceiptLine,
  index: number,
  lines: ReceiptLine[],
): LineKind {
  if (PRICE.test(foldedText)) {
    return 'price';
  }
  if (RECIPIENT.test(`${lines[index - 1]?.foldedText ?? ''}\n${foldedText}`)) {
    return 'recipient';
  }
  const [firstPart = ''] = foldedText.split(LETTERHEAD_SEPARATOR);
  if (
    isAddress(index === 0 ? firstPart : foldedText, lines[index + 1]?.foldedText ?? '', index === 0)
  ) {
    return 'address';
  }
  return CONTACT.test(foldedText) && (index > 0 || /[\d:]/.test(foldedText)) ? 'contact' : 'text';
}

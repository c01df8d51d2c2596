import type { ReceiptLine } from '../text/ReceiptLine';
import { CONTACT, RECIPIENT, STREET } from './merchantKeywords';

export type LineKind = 'price' | 'recipient' | 'street' | 'town' | 'contact' | 'text';

const PRICE = /(?<![\d.])\d+[.,]\d\d(?![.\d])/;
const POSTAL_CODE = /^(?:[A-Z] ?- ?\d{4,5}|\d{5}|\d{4}-\d{3})[ ,]?[A-Z0][A-Z]|[A-Z]{2} ?\d{5}$/;
/** `HAUPTSTR. 4`, and `12MAINST` with its spaces lost. */
const COMPOUND_STREET = /(?:STR|WEG)\.? ?\d|^\d.*(?:ST|RD|AVE|BLVD|HWY|DR)\b/;
/** Digits and a check letter, without a label. */
const REGISTRATION_NUMBER = /^\(?[A-Z]{0,2}\d{5,9} ?- ?[A-Z]\)?$/;
const LETTERHEAD_SEPARATOR = / [-–|•·] /;
const HOUSE_NUMBER = /^\d{1,4} | \d{1,3}$/;

function isStreet(foldedText: string, nextText: string, isFirstLine: boolean): boolean {
  const streetIndex = foldedText.search(STREET);
  return (
    (streetIndex === 0 && !isFirstLine) ||
    (streetIndex >= 0 && /[\d,]/.test(foldedText)) ||
    COMPOUND_STREET.test(foldedText) ||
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
  // A letterhead prints the name and then the address on one line.
  const [text = ''] = index === 0 ? foldedText.split(LETTERHEAD_SEPARATOR) : [foldedText];
  const nextText = lines[index + 1]?.foldedText ?? '';
  // `ROUTE 66 DINER` is a name when the street follows it.
  const canBeAddress = index > 0 || !STREET.test(nextText);
  if (canBeAddress && isStreet(text, nextText, index === 0)) {
    return 'street';
  }
  if (canBeAddress && POSTAL_CODE.test(text)) {
    return 'town';
  }
  // Without a value, a keyword on the first line is part of a name: `THE PHONE SHOP`.
  const isLabelledContact = CONTACT.test(foldedText) && (index > 0 || /[\d:]/.test(foldedText));
  return isLabelledContact || REGISTRATION_NUMBER.test(foldedText) ? 'contact' : 'text';
}

export function isAddressKind(kind: LineKind | undefined): boolean {
  return kind === 'street' || kind === 'town';
}

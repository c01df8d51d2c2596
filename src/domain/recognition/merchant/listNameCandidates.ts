import type { ReceiptLine } from '../text/ReceiptLine';
import { foldText } from '../text/foldText';
import type { LineKind } from './classifyLine';
import { extractName, type ExtractedName } from './extractName';
import { isLabel, isPlausibleName } from './isPlausibleName';

export interface NameCandidate extends ExtractedName {
  foldedName: string;
  /** Whether the name is near the top and precedes the first address or contact line. */
  isInHeader: boolean;
  /** Whether the next line is an address or a contact line. */
  isAboveDetails: boolean;
}

const MAX_HEADER_LINE_COUNT = 8;
const SEARCHED_LINE_COUNT = 12;
const BARE_PRICE = /^\W?\d+[.,]\d\d(?: \S{1,3})?$/;
const CARD_SLIP_DATE = /^LE \d\d\/\d\d/;

function isDetailsLine(kind: LineKind | undefined): boolean {
  return kind === 'address' || kind === 'contact';
}

/** A French card slip names the bank first and the merchant after the date. Returns -1 otherwise. */
function findCardSlipNameIndex(lines: ReceiptLine[]): number {
  if (!lines[0]?.foldedText.includes('CARTE BANCAIRE')) {
    return -1;
  }
  return lines.findIndex((_, index) => CARD_SLIP_DATE.test(lines[index - 1]?.foldedText ?? ''));
}

/** Returns the plausible names near the top, above an address, or declared anywhere. */
export function listNameCandidates(lines: ReceiptLine[], kinds: LineKind[]): NameCandidate[] {
  const detailsIndex = kinds.findIndex((kind, index) => index > 0 && isDetailsLine(kind));
  const lastHeaderIndex = detailsIndex < 0 ? lines.length : detailsIndex;
  const cardSlipNameIndex = findCardSlipNameIndex(lines);
  return lines.flatMap(({ text }, index) => {
    const kind = kinds[index];
    if (index < cardSlipNameIndex || kind === 'price' || kind === 'recipient') {
      return [];
    }
    const { name, isDeclared: isMarked } = extractName(text);
    const isDeclared = isMarked || index === cardSlipNameIndex;
    const isAboveDetails = isDetailsLine(kinds[index + 1]);
    const isItem = BARE_PRICE.test(lines[index + 1]?.text ?? '') && index > 0;
    const isWellPlaced = (index < SEARCHED_LINE_COUNT && !isItem) || isAboveDetails;
    if (!isDeclared && (!isWellPlaced || kind !== 'text' || text.endsWith(':'))) {
      return [];
    }
    const foldedName = foldText(name);
    // A label word on the first line is the merchant's name, as at a Total filling station.
    if (
      !isPlausibleName(foldedName, isDeclared) ||
      (isLabel(foldedName) && !(index === 0 && isAboveDetails))
    ) {
      return [];
    }
    const isInHeader = index < MAX_HEADER_LINE_COUNT && index <= lastHeaderIndex;
    return [{ name, foldedName, isDeclared, isInHeader, isAboveDetails }];
  });
}

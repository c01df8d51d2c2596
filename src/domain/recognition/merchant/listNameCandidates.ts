import type { ReceiptLine } from '../text/ReceiptLine';
import { foldText } from '../text/foldText';
import { isAddressKind, type LineKind } from './classifyLine';
import { extractName, type ExtractedName } from './extractName';
import { isLabel, isPlausibleName } from './isPlausibleName';
import { SHARED_SITE } from './merchantKeywords';

export interface NameCandidate extends ExtractedName {
  foldedName: string;
  isOnFirstLine: boolean;
  /** Whether the name is near the top and precedes the first address or contact line. */
  isInHeader: boolean;
  /** Whether the next line is an address or a contact line, and this one is no location. */
  isAboveDetails: boolean;
}

const MAX_HEADER_LINE_COUNT = 8;
const SEARCHED_LINE_COUNT = 12;
const BARE_PRICE = /^\W?\d+[.,]\d\d(?: \S{1,3})?$/;
const HEADING_OR_SLOGAN_END = /:$|!\W*$/;
/** An article or a title makes a name of a keyword: `LA TABLE`. */
const NAME_PREFIX = /^(?:THE|L[AE]|EL|AU|MR)[ .]|^L'/;
const POSTAL_CODE_PREFIX = /^[\d-]+\W*/;
const CARD_SLIP_DATE = /^LE \d\d\/\d\d/;

function isDetailsLine(kind: LineKind | undefined): boolean {
  return isAddressKind(kind) || kind === 'contact';
}

/** A French card slip names the bank first and the merchant after the date. Returns -1 otherwise. */
function findCardSlipNameIndex(lines: ReceiptLine[]): number {
  if (!lines[0]?.foldedText.includes('CARTE BANCAIRE')) {
    return -1;
  }
  return lines.findIndex((_, index) => CARD_SLIP_DATE.test(lines[index - 1]?.foldedText ?? ''));
}

/** Matches a line near the top or above an address that is neither an item nor a heading. */
function isNamePosition(index: number, lines: ReceiptLine[], kinds: LineKind[]): boolean {
  const isItem = index > 0 && BARE_PRICE.test(lines[index + 1]?.text ?? '');
  return (
    kinds[index] === 'text' &&
    !HEADING_OR_SLOGAN_END.test(lines[index]?.text ?? '') &&
    ((index < SEARCHED_LINE_COUNT && !isItem) || isDetailsLine(kinds[index + 1]))
  );
}

/** Matches what stands between a name and its address: a site, or a street without a keyword. */
function isLocation(index: number, lines: ReceiptLine[], kinds: LineKind[]): boolean {
  return (
    index > 0 && (kinds[index + 1] === 'town' || SHARED_SITE.test(lines[index]?.foldedText ?? ''))
  );
}

function listTownNames(lines: ReceiptLine[], kinds: LineKind[]): string[] {
  return lines
    .filter((_, index) => kinds[index] === 'town')
    .map(({ foldedText }) => foldedText.replace(POSTAL_CODE_PREFIX, ''));
}

function isPlausibleCandidate(candidate: NameCandidate): boolean {
  // A keyword alone is a name on the first line above an address, as at a Total filling station.
  const isKeywordAllowed =
    (candidate.isOnFirstLine && candidate.isAboveDetails) || NAME_PREFIX.test(candidate.foldedName);
  return (
    isPlausibleName(candidate.foldedName, candidate.isDeclared) &&
    (isKeywordAllowed || !isLabel(candidate.foldedName))
  );
}

/** Returns the plausible names that stand where names do, or that are declared anywhere. */
export function listNameCandidates(lines: ReceiptLine[], kinds: LineKind[]): NameCandidate[] {
  const detailsIndex = kinds.findIndex((kind, index) => index > 0 && isDetailsLine(kind));
  const lastHeaderIndex = detailsIndex < 0 ? lines.length : detailsIndex;
  const cardSlipNameIndex = findCardSlipNameIndex(lines);
  const townNames = new Set(listTownNames(lines, kinds));
  return lines.flatMap(({ text, foldedText }, index) => {
    if (
      townNames.has(foldedText) ||
      index < cardSlipNameIndex ||
      kinds[index] === 'price' ||
      kinds[index] === 'recipient'
    ) {
      return [];
    }
    const extractedName = extractName(text);
    const candidate = {
      name: extractedName.name,
      foldedName: foldText(extractedName.name),
      isDeclared: extractedName.isDeclared || index === cardSlipNameIndex,
      isOnFirstLine: index === 0,
      isInHeader: index < MAX_HEADER_LINE_COUNT && index <= lastHeaderIndex,
      isAboveDetails: isDetailsLine(kinds[index + 1]) && !isLocation(index, lines, kinds),
    };
    const isEligible = candidate.isDeclared || isNamePosition(index, lines, kinds);
    return isEligible && isPlausibleCandidate(candidate) ? [candidate] : [];
  });
}

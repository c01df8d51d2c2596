import { BUSINESS_PATTERNS } from '../category/categoryKeywords';
import { selectBestCandidate, type CandidateRule } from '../selectBestCandidate';
import type { ReceiptLine } from '../text/ReceiptLine';
import { collectMentions, isInWebAddress, isRepeated, type Mentions } from './Mentions';
import { classifyLine } from './classifyLine';
import { formatMerchantName } from './formatMerchantName';
import { joinWrappedNames } from './joinWrappedNames';
import { listNameCandidates, type NameCandidate } from './listNameCandidates';
import { TRADE } from './merchantKeywords';
import { refineName } from './refineName';

const REGULAR_WORD = /\p{Lu}[\p{Lu}&.'-]{2,}|\p{Lu}\p{Ll}[\p{Ll}'-]+|\p{Ll}{4,}(?!.*\d)/gu;
const MIN_LEGIBLE_FRACTION = 0.55;

/** Rejects what a logo or the paper's edge is read as, such as `iM a& <n`. */
function isLegible({ name, isDeclared }: NameCandidate): boolean {
  const legibleLength = name.match(REGULAR_WORD)?.join('').length ?? 0;
  return isDeclared || legibleLength >= name.replaceAll(' ', '').length * MIN_LEGIBLE_FRACTION;
}

function selectCandidate(candidates: NameCandidate[], mentions: Mentions): NameCandidate | null {
  const firstLegibleCandidate = candidates.find(isLegible);
  const rules: Record<string, CandidateRule<NameCandidate>> = {
    isFirstLegible: (candidate) => candidate === firstLegibleCandidate,
    isInHeader: (candidate) => candidate.isInHeader,
    isAboveDetails: (candidate) => candidate.isAboveDetails,
    isRepeated: ({ foldedName }) => isRepeated(foldedName, mentions),
    isInWebAddress: ({ foldedName }) => isInWebAddress(foldedName, mentions),
    // Tells the seller from the buyer on an invoice between two companies.
    isCompanyOfWebAddress: ({ foldedName, isDeclared, isInHeader, isAboveDetails }) =>
      isDeclared && (isInHeader || isAboveDetails) && isInWebAddress(foldedName, mentions),
    namesBusiness: ({ foldedName, isDeclared }) =>
      isDeclared ||
      TRADE.test(foldedName) ||
      BUSINESS_PATTERNS.some(([, pattern]) => pattern.test(foldedName)),
  };
  return selectBestCandidate(candidates, Object.values(rules));
}

export function findMerchant(receiptLines: ReceiptLine[]): string | null {
  const lines = joinWrappedNames(receiptLines);
  const kinds = lines.map(classifyLine);
  const mentions = collectMentions(lines, kinds);
  const candidate = selectCandidate(listNameCandidates(lines, kinds), mentions);
  if (!candidate) {
    return null;
  }
  return formatMerchantName(
    candidate.isDeclared ? candidate.name : refineName(candidate.name, mentions),
  );
}

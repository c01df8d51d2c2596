import { listRepeatedValues } from '../listRepeatedValues';
import type { ReceiptLine } from '../text/ReceiptLine';
import { removeSeparators } from '../text/foldText';
import { isAddressKind, type LineKind } from './classifyLine';
import { SOFTWARE_CREDIT } from './merchantKeywords';

/** Where a receipt can mention its merchant a second time. All of it is folded text. */
export interface Mentions {
  /** The words of every line that is neither an address nor a software credit. */
  words: string[];
  repeatedWords: Set<string>;
  /** The names in the first web and e-mail addresses: `ACME` for `www.acme.com`. */
  domainNames: string[];
}

const WORD = /[A-ZА-Я]{3,}/g;
const ARTICLE = /^(?:THE|LES|LOS|LAS|DER|DIE|DAS)$/;
const DOMAIN_NAME =
  /(?<![A-Z\d-])\d*[A-Z][A-Z\d-]+(?= ?\. ?(?:COM?|NET|ORG|EU|FR|DE|AT|CH|BE|ES|PT|RO|MD|RU|UA|BG)\b)/g;
const THIRD_PARTY_DOMAIN_NAMES = `FACEBOOK INSTAGRAM TWITTER TRIPADVISOR YELP GOOGLE GMAIL HOTMAIL
  YAHOO MAIL GOV PAYPAL PAYBACK`.split(/\s+/);
const MAX_DOMAIN_NAME_COUNT = 4;
const MIN_PARTIAL_MATCH_LENGTH = 5;

export function collectMentions(lines: ReceiptLine[], kinds: LineKind[]): Mentions {
  const words = lines
    .filter((line, index) => !isAddressKind(kinds[index]) && !SOFTWARE_CREDIT.test(line.foldedText))
    .flatMap((line) => line.foldedText.match(WORD) ?? []);
  const domainNames = lines
    .flatMap((line) => line.foldedText.match(DOMAIN_NAME) ?? [])
    .map(removeSeparators)
    .filter((domainName) => !THIRD_PARTY_DOMAIN_NAMES.includes(domainName));
  return {
    words,
    repeatedWords: new Set(listRepeatedValues(words)),
    domainNames: [...new Set(domainNames)].slice(0, MAX_DOMAIN_NAME_COUNT),
  };
}

export function isRepeated(foldedName: string, { repeatedWords }: Mentions): boolean {
  const firstWord = foldedName.match(WORD)?.find((word) => !ARTICLE.test(word));
  return repeatedWords.has(firstWord ?? '');
}

export function isInWebAddress(foldedName: string, { domainNames }: Mentions): boolean {
  const compactName = removeSeparators(foldedName);
  return domainNames.some(
    (domainName) =>
      compactName.startsWith(domainName) ||
      (compactName.length >= MIN_PARTIAL_MATCH_LENGTH && domainName.includes(compactName)),
  );
}

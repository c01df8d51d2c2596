import { distance } from 'fastest-levenshtein';
import { foldText, removeSeparators } from '../text/foldText';
import { isRepeated, type Mentions } from './Mentions';

const MIN_CORRECTED_LENGTH = 4;
/** Below this length, one edit often gives an unrelated word, so one occurrence is not enough. */
const MIN_DISTINCTIVE_LENGTH = 7;

/** Returns the leading words that spell a domain name: `Acme` of `Acme Main Station`. */
function findBrandInName(name: string, { domainNames }: Mentions): string | undefined {
  return name
    .split(/,? /)
    .map((_, index, words) => words.slice(0, index + 1).join(' '))
    .find((leadingWords) => domainNames.includes(removeSeparators(foldText(leadingWords))));
}

/** Returns how ordinary type spells a one-word name that was misread in the logo. */
function findCorrectSpelling(foldedName: string, { words }: Mentions): string | undefined {
  const spellings = words
    .filter(({ length }) => length >= MIN_CORRECTED_LENGTH && length <= foldedName.length)
    .filter((word) => distance(word, foldedName) === 1);
  const isReliable = foldedName.length >= MIN_DISTINCTIVE_LENGTH || spellings.length > 1;
  return isReliable && /^[A-Z]+$/.test(foldedName) ? spellings[0] : undefined;
}

/** Returns another name that the receipt prints both as a word and in a web address. */
function findBrandInText(foldedName: string, mentions: Mentions): string | undefined {
  return mentions.domainNames.find(
    (domainName) => mentions.repeatedWords.has(domainName) && !foldedName.includes(domainName),
  );
}

/** Removes a branch after the brand, and replaces an unconfirmed name with a confirmed one. */
export function refineName(name: string, mentions: Mentions): string {
  const foldedName = foldText(name);
  const brand = findBrandInName(name, mentions);
  if (brand || isRepeated(foldedName, mentions)) {
    return brand ?? name;
  }
  return findCorrectSpelling(foldedName, mentions) ?? findBrandInText(foldedName, mentions) ?? name;
}

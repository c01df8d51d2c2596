import { distance } from 'fastest-levenshtein';
import { foldText, removeSeparators } from '../text/foldText';
import { isRepeated, type Mentions } from './Mentions';

/** Below this length, one edit often gives an unrelated word. */
const MIN_CORRECTED_LENGTH = 7;

/** Returns the leading words that spell a domain name: `Acme` of `Acme Main Station`. */
function findBrandInName(name: string, { domainNames }: Mentions): string | undefined {
  return name
    .split(/,? /)
    .map((_, index, words) => words.slice(0, index + 1).join(' '))
    .find((leadingWords) => domainNames.includes(removeSeparators(foldText(leadingWords))));
}

/** Returns how ordinary type spells a one-word name that was misread in the logo. */
function findCorrectSpelling(foldedName: string, { words }: Mentions): string | undefined {
  if (foldedName.length < MIN_CORRECTED_LENGTH || !/^[A-Z]+$/.test(foldedName)) {
    return undefined;
  }
  return words.find((word) => word.length <= foldedName.length && distance(word, foldedName) === 1);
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

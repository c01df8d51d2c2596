import type { Language } from '../../preferences/Language';
import { foldText } from './foldText';

/** Comma-separated keywords per language. `common` holds those that several languages share. */
export type KeywordTable = Partial<Record<Language | 'common', string>>;

/** What a Latin-only recogniser returns for the Cyrillic letters that have no Latin homoglyph. */
const LATIN_APPROXIMATIONS: Record<string, string> = {
  Б: '[Б65BE]',
  Г: '[ГRTF]',
  Д: '[ДAD]',
  Ж: '[ЖXK]',
  З: '[З3]',
  И: '[ИNMHUW]',
  Л: '[ЛNAJ]',
  П: '[ПN]',
  Ф: '[ФO]',
  Ц: '[ЦUL]',
  Ч: '[Ч4Y]',
  Ш: '[ШЩW]',
  Щ: '[ЩШW]',
  Ъ: '[ЪЬB]',
  Ы: '(?:Ы|B[IL]?)',
  Ь: '[ЬB]',
  Э: '[Э3]',
  Ю: '(?:Ю|I?O)',
  Я: '[ЯR9]',
};
/** What worn thermal print turns Latin letters into. */
const LATIN_MISREADINGS: Record<string, string> = {
  I: '[IL1]',
  L: '[LI1]',
  O: '[O0]',
  S: '[S5]',
};
/** Approximations of a shorter Cyrillic keyword would match ordinary Latin words. */
const MIN_APPROXIMATED_LENGTH = 3;
const MIN_MISREAD_LENGTH = 5;
const DEFAULT_MIN_SUBSTRING_LENGTH = 5;
const LETTER = '[A-ZА-Я]';
const WORD_SEPARATOR = "[ .'’/-]{0,2}";

function toPatternSource(keyword: string): string {
  const source = keyword.replace(/[$.]/g, '\\$&').replace(/[ '-]/g, WORD_SEPARATOR);
  if (keyword.length < MIN_APPROXIMATED_LENGTH) {
    return source;
  }
  const misreadings = keyword.length < MIN_MISREAD_LENGTH ? {} : LATIN_MISREADINGS;
  return source.replace(
    /./g,
    (letter) => LATIN_APPROXIMATIONS[letter] ?? misreadings[letter] ?? letter,
  );
}

function joinAlternatives(keywords: string[]): string {
  return keywords.length > 0 ? keywords.map(toPatternSource).join('|') : '(?!)';
}

/**
 * Returns a pattern that finds any keyword of `table` in folded text. A keyword of at least
 * `minSubstringLength` characters also matches inside a word, which covers inflections, compounds
 * and lost spaces; a shorter one matches only as a whole word.
 */
export function createKeywordPattern(
  table: KeywordTable,
  minSubstringLength = DEFAULT_MIN_SUBSTRING_LENGTH,
): RegExp {
  const keywords = Object.values(table)
    .flatMap((keywordList) => keywordList.split(','))
    .map((keyword) => foldText(keyword.trim()))
    .sort((first, second) => second.length - first.length);
  const substrings = keywords.filter((keyword) => keyword.length >= minSubstringLength);
  const words = keywords.filter((keyword) => keyword.length < minSubstringLength);
  return new RegExp(
    `${joinAlternatives(substrings)}|(?<!${LETTER})(?:${joinAlternatives(words)})(?!${LETTER})`,
  );
}

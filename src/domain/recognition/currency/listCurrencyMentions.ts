import { classifyLabel } from '../amount/classifyLabel';
import { readCurrencyNames } from './currencyNames';
import { findFirstTotalIndex } from './findFirstTotalIndex';

export interface CurrencyMention {
  name: string;
  /** Whether the name stands directly beside the amount of the receipt's first total. */
  isBesideTotal: boolean;
  hasDecimalComma: boolean;
}

/** `EUR` above a column, or `EUR 12,40`. */
const SINGLE_WORD = /^[^A-ZА-Я\d]*[A-ZА-Я]+[^A-ZА-Я\d]*(?:\d[\d.,]*[.,]\d\d)?$/;
const AFTER_AMOUNT = /(?<=\d[.,] ?\d\d[ (]{0,2})(?:[A-ZА-Я]+|[€₴₽])/g;
const SYMBOL_BEFORE_AMOUNT = /(?:[A-Z]{0,3}\$|[€£₴₽])(?= ?\d*[.,] ?\d\d)/g;
const BESIDE_NUMBER = /[^\d .:=()]+(?=[ .:=)]*\d)|(?<=\d\d ?)[^\d .:=()]+/g;
const LABEL_ABOVE_AMOUNT = /^([^\d\n]+)\n(?=[$£€]?\d+[.,]\d\d)/gm;
const DECIMAL_COMMA = /\d, ?\d\d(?!\d)/;
/** Beside a decimal comma, these are usually a misread `€`. */
const DECIMAL_POINT_SYMBOLS = ['$', '£'];

/** Excludes a currency's name in other text, as in `SERVER: RON` or `BBQ RUB 4.99`. */
function readMonetaryNames(foldedText: string): string[] {
  const names = readCurrencyNames(foldedText);
  if (names.length === 0 || SINGLE_WORD.test(foldedText) || classifyLabel(foldedText) !== null) {
    return names;
  }
  return [AFTER_AMOUNT, SYMBOL_BEFORE_AMOUNT]
    .flatMap((pattern) => foldedText.match(pattern) ?? [])
    .flatMap(readCurrencyNames);
}

/** Returns each name of a currency once for every line of the folded `receiptText` that has it. */
export function listCurrencyMentions(receiptText: string): CurrencyMention[] {
  const lines = receiptText.replace(LABEL_ABOVE_AMOUNT, '$1 ').split('\n');
  const firstTotalIndex = findFirstTotalIndex(lines);
  const tokensBesideTotal = new Set(lines[firstTotalIndex]?.match(BESIDE_NUMBER));
  return lines.flatMap((foldedText, index) =>
    [...new Set(readMonetaryNames(foldedText))]
      .map((name) => ({
        name,
        isBesideTotal: index === firstTotalIndex && tokensBesideTotal.has(name),
        hasDecimalComma: DECIMAL_COMMA.test(foldedText),
      }))
      .filter(
        ({ name, hasDecimalComma }) => !hasDecimalComma || !DECIMAL_POINT_SYMBOLS.includes(name),
      ),
  );
}

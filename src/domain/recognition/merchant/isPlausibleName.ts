import { CARD, CASH, CHANGE, SUBTOTAL, TAX, TOTAL } from '../amount/amountKeywords';
import { BUSINESS_PATTERNS } from '../category/categoryKeywords';
import { BANK, BOILERPLATE, CONTACT, GENERIC_NAME, TRADE } from './merchantKeywords';

const MAX_MERCHANT_LENGTH = 60;
const LABEL_PATTERNS = [
  GENERIC_NAME,
  TRADE,
  CONTACT,
  SUBTOTAL,
  TAX,
  TOTAL,
  CASH,
  CARD,
  CHANGE,
  ...BUSINESS_PATTERNS.map(([, pattern]) => pattern),
].map((pattern) => new RegExp(pattern, 'g'));
const TWO_LETTERS = /[A-ZА-Я][&.]?[A-ZА-Я]/;
const WORD = /[A-ZА-Я]{3}/;
/** A price, date, time, labelled value, e-mail address or identifier. */
const DATA = /\d[.,/]\d\d|:|@.*\.|\d{5}/;
const SENTENCE_END = / (?!CO\.|BROS\.|CIE\.)[A-ZА-Я]{2,}\.$/;
const NINE_WORDS = /^(?:\S+ ){8}/;
/** What follows `Thank you for shopping with`. */
const PRONOUN = /^(?:US|OUR|UNS|NOUS|VOUS)\b/;

/** Returns whether `foldedName` has no word besides keywords, as in `SALES TAX` or `CAFE BAR`. */
export function isLabel(foldedName: string): boolean {
  const remainder = LABEL_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), foldedName);
  return remainder !== foldedName && !WORD.test(remainder);
}

/** A declared name, such as `Welcome Break Ltd.`, may contain words that rule out any other. */
export function isPlausibleName(foldedName: string, isDeclared: boolean): boolean {
  const exclusions = [DATA, PRONOUN, BANK];
  if (!isDeclared) {
    exclusions.push(SENTENCE_END, NINE_WORDS, BOILERPLATE);
  }
  return (
    foldedName.length <= MAX_MERCHANT_LENGTH &&
    TWO_LETTERS.test(foldedName) &&
    !exclusions.some((pattern) => pattern.test(foldedName))
  );
}

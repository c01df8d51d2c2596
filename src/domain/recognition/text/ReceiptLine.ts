import { normalizeInputText } from '../../input/parseDecimalInput';
import { foldText } from './foldText';

export interface ReceiptLine {
  text: string;
  /** `foldText(text)`, which keyword patterns are matched against. */
  foldedText: string;
}

/** Wraps at 240 characters, which bounds the work of every pattern that is applied to a line. */
const WRAPPED_LINE = /\S.{0,239}(?= |$)|\S{240}/g;
/** `T O T A L`, as double-width type is read. */
const LETTER_SPACED_WORD = /(?<!\S)[A-ZА-Я](?: [A-ZА-Я]){3,}(?![^ :])/gi;

/** Returns the non-empty lines of `blocks`, each of which holds one line or several. */
export function splitIntoLines(blocks: string[]): ReceiptLine[] {
  return blocks
    .flatMap((block) => block.split(/[\n\r\f]/))
    .map(normalizeInputText)
    .flatMap((line) => line.match(WRAPPED_LINE) ?? [])
    .map((line) => line.replace(LETTER_SPACED_WORD, (word) => word.replaceAll(' ', '')))
    .map((text) => ({ text, foldedText: foldText(text) }));
}

import { normalizeInputText } from '../../input/parseDecimalInput';
import { foldText } from './foldText';

export interface ReceiptLine {
  text: string;
  /** `foldText(text)`, which keyword patterns are matched against. */
  foldedText: string;
}

/** Wraps at 240 characters, which bounds the work of every pattern that is applied to a line. */
const WRAPPED_LINE = /\S.{0,239}(?= |$)|\S{240}/g;

/** Returns the non-empty lines of `blocks`, each of which holds one line or several. */
export function splitIntoLines(blocks: string[]): ReceiptLine[] {
  return blocks
    .flatMap((block) => block.split(/[\n\r\f]/))
    .flatMap((line) => normalizeInputText(line).match(WRAPPED_LINE) ?? [])
    .map((text) => ({ text, foldedText: foldText(text) }));
}

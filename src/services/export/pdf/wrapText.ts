import type { Font } from './pageLayout';

/** Widths in em, rounded up from the widest of Helvetica, Roboto and Inter. The first match wins. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\sijlIíìіІ.,:;'’!]/, 0.3],
  [/[frtț·()/]/, 0.39],
  [/[mwMДЛМФжмфшщыю]/, 0.92],
  [/[W@%ÆŒæœЖШЩЫЮ©®¼½¾—…№]/, 1.05],
  [/[\d€$£+−×=<>#&~]/, 0.67],
  [/[^\u0020-\u052f\u2010-\u2022]/, 1.3],
  [/\p{Lu}/u, 0.76],
];
const DEFAULT_CHARACTER_WIDTH = 0.61;
const BOLD_WIDTH_FACTOR = 1.06;
/** Absorbs floating-point error where a column is exactly as wide as its text. */
const WIDTH_TOLERANCE = 0.01;
const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/;
const CONTROL_CHARACTER = /[\p{Cc}\u2028\u2029]/u;
/** A no-break space, as in a French amount, is not a break opportunity. */
const WORDS = /[^ \t]+/g;

const characterWidthCache = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let width = characterWidthCache.get(character);
  if (width === undefined) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    width = match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
    characterWidthCache.set(character, width);
  }
  return width;
}

/** Returns an upper estimate of the width of `text` on one line, in any phone's system font. */
export function estimateTextWidth(text: string, font: Font): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width * font.size * (font.isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** Joins `parts` with `separator` into the fewest lines that fit `maxWidth`. */
function fillLines(parts: string[], separator: string, maxWidth: number, font: Font): string[] {
  const separatorWidth = estimateTextWidth(separator, font);
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const part of parts) {
    const partWidth = estimateTextWidth(part, font);
    lineWidth += separatorWidth + partWidth;
    if (lineWidth <= maxWidth + WIDTH_TOLERANCE) {
      lines[lines.length - 1] += separator + part;
    } else {
      lines.push(part);
      lineWidth = partWidth;
    }
  }
  return lines;
}

function splitLongWord(word: string, maxWidth: number, font: Font): string[] {
  if (estimateTextWidth(word, font) <= maxWidth) {
    return [word];
  }
  const hyphenatedParts = word
    .split(/(?<=[-/])/)
    .flatMap((part) => fillLines([...part], '', maxWidth, font));
  return fillLines(hyphenatedParts, '', maxWidth, font);
}

/**
 * Breaks `text` into lines that fit `maxWidth`. The page shows exactly these lines, so its height
 * is known without a layout engine and does not depend on the font.
 */
export function wrapText(text: string, maxWidth: number, font: Font): string[] {
  // Most cells fit on one line, and a report can have 3,000 of them.
  if (
    !CONTROL_CHARACTER.test(text) &&
    estimateTextWidth(text, font) <= maxWidth + WIDTH_TOLERANCE
  ) {
    return text === '' ? [] : [text];
  }
  return text.split(LINE_BREAKS).flatMap((paragraph) => {
    const words = paragraph.match(WORDS) ?? [];
    const parts = words.flatMap((word) => splitLongWord(word, maxWidth, font));
    return fillLines(parts, ' ', maxWidth, font);
  });
}

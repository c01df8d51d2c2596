import type { ReceiptLine } from '../text/ReceiptLine';
import { isLabel } from './isPlausibleName';
import { BOILERPLATE } from './merchantKeywords';

const MAX_LINES_PER_NAME = 3;
const UNFINISHED_NAME = /^[A-Z .'-]+ (?:&|AND|OF|DE|DU|DES|UND)$/;
const CONTINUATIONS = [
  /^(?:& [A-Z]{3}|(?:SDN|BHD|LTD|LTDA|GMBH)\b)/,
  /^(?:ENTERPRISES?|TRADING|HOLDINGS?|MARKETING|SERVICES|\(M\))(?: \(| SDN| LTD|$)/,
  /^[A-Z ]+\) [A-Z]/,
];
const LOGO_WORD = /^[A-Z]{4,9}$/;

function isWrapped(line: ReceiptLine, nextLine: ReceiptLine): boolean {
  return (
    UNFINISHED_NAME.test(line.foldedText) ||
    CONTINUATIONS.some((pattern) => pattern.test(nextLine.foldedText))
  );
}

/** Matches two different capitalised words, of which the lower is no wider than the upper. */
function isStackedLogo(
  { text: upperWord }: ReceiptLine,
  { text: lowerWord }: ReceiptLine,
): boolean {
  return (
    [upperWord, lowerWord].every(
      (word) => LOGO_WORD.test(word) && !BOILERPLATE.test(word) && !isLabel(word),
    ) &&
    lowerWord.length <= upperWord.length &&
    !upperWord.includes(lowerWord)
  );
}

/** Joins the lines of a name that is printed on several, such as `Maison` and `& Jardin`. */
export function joinWrappedNames(lines: ReceiptLine[]): ReceiptLine[] {
  const groups: ReceiptLine[][] = [];
  for (const [index, line] of lines.entries()) {
    const group = groups.at(-1) ?? [];
    const previousLine = group.at(-1);
    const isContinuation =
      previousLine &&
      (isWrapped(previousLine, line) || (index === 1 && isStackedLogo(previousLine, line)));
    if (isContinuation && group.length < MAX_LINES_PER_NAME) {
      group.push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups.map((group) => ({
    text: group.map((line) => line.text).join(' '),
    foldedText: group.map((line) => line.foldedText).join(' '),
  }));
}

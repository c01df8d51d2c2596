import type { ReceiptLine } from '../text/ReceiptLine';
import { isLabel } from './isPlausibleName';
import { LEGAL_FORM_SUFFIX } from './legalForms';
import { BOILERPLATE } from './merchantKeywords';

const MAX_LINES_PER_NAME = 3;
/** Ends in a conjunction or inside parentheses. */
const UNFINISHED_NAME = /^[A-Z .'-]+ (?:&|AND|OF|DE|DU|DES|UND|\([A-Z]{3,})$/;
/** Starts with a conjunction, or with a word that only ends a company's name. */
const CONTINUED_NAME =
  /^& [A-Z]{3}|^(?:ENTERPRISES?|TRADING|HOLDINGS?|MARKETING|SERVICES)(?: \(|$)/;
const LOGO_WORD = /^[A-Z]{4,9}$/;

/** Matches a legal form that no name precedes, as in `LTD` or `RESTAURANT LTD`. */
function isEndOfCompanyName(foldedText: string): boolean {
  const name = foldedText.replace(LEGAL_FORM_SUFFIX, '');
  return name !== foldedText && (name === '' || isLabel(name));
}

function isWrapped(line: ReceiptLine, nextLine: ReceiptLine): boolean {
  return (
    UNFINISHED_NAME.test(line.foldedText) ||
    CONTINUED_NAME.test(nextLine.foldedText) ||
    isEndOfCompanyName(nextLine.foldedText)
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

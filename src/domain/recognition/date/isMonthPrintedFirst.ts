import type { RecognitionOptions } from '../RecognitionOptions';
import type { ReceiptLine } from '../text/ReceiptLine';

const US_STATE_CODES =
  `AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS
  MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY`.split(/\s+/);
const US_CITY_LINE = new RegExp(
  String.raw`[A-Z]{3}, ?(?:${US_STATE_CODES.join('|')})\.? ?\d{5}(?!\d)`,
);
const EURO_OR_POUND_AMOUNT = /[€£] ?\d+\.\d\d|\d\.\d\d ?(?:€|EUR)/;
const DECIMAL_COMMA = /\d,\d\d(?!\d)/g;
const DECIMAL_POINT = /\d\.\d\d(?![\d.])/g;

function hasNonUsAmounts(text: string): boolean {
  const commaCount = text.match(DECIMAL_COMMA)?.length ?? 0;
  const pointCount = text.match(DECIMAL_POINT)?.length ?? 0;
  return commaCount > pointCount || EURO_OR_POUND_AMOUNT.test(text);
}

/** Users travel, so the device's region decides only when the receipt does not show its country. */
export function isMonthPrintedFirst(
  lines: ReceiptLine[],
  { language, region }: RecognitionOptions,
): boolean {
  const text = lines.map((line) => line.foldedText).join('\n');
  if (US_CITY_LINE.test(text)) {
    return true;
  }
  if (hasNonUsAmounts(text)) {
    return false;
  }
  return region === null ? language === 'en' && text.includes('$') : region === 'US';
}

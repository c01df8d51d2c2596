import type { RecognitionOptions } from '../RecognitionOptions';
import { US_CITY_LINE } from '../currency/countryMarkers';
import type { ReceiptLine } from '../text/ReceiptLine';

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

import type { IsoDate } from '../../calendar/IsoDate';
import type { RecognitionOptions } from '../RecognitionOptions';
import type { ReceiptLine } from '../text/ReceiptLine';
import { readDates } from './readDates';

export function findPurchaseDate(
  lines: ReceiptLine[],
  { today, language, region }: RecognitionOptions,
): IsoDate | null {
  const isMonthFirst = region === null ? language === 'en' : region === 'US';
  const dates = lines.flatMap((line) => readDates(line.foldedText, isMonthFirst)).flat();
  return dates.find((date) => date <= today) ?? null;
}

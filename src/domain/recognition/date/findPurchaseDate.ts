import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { toLocalDate, type IsoDate } from '../../calendar/IsoDate';
import type { RecognitionOptions } from '../RecognitionOptions';
import { listRepeatedValues } from '../listRepeatedValues';
import { selectBestCandidate, type CandidateRule } from '../selectBestCandidate';
import type { ReceiptLine } from '../text/ReceiptLine';
import { OTHER_DATE, PURCHASE_DATE } from './dateKeywords';
import { isMonthPrintedFirst } from './isMonthPrintedFirst';
import { readDates } from './readDates';

interface DateCandidate {
  date: IsoDate;
  /** The text before the date on its line or, if there is none, the line above. */
  label: string;
  /** The date's line and the two lines beside it. */
  context: string;
}

const RECENT_DAY_COUNT = 92;
const DAYS_PER_YEAR = 365;
/** A receipt from a time zone further east can bear tomorrow's date. */
const MAX_FUTURE_DAY_COUNT = 1;
const TIME = /\d[:H][0-5]\d/;

function getAgeInDays(date: IsoDate, today: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(today), toLocalDate(date));
}

function isRecent(date: IsoDate, today: IsoDate): boolean {
  return getAgeInDays(date, today) <= RECENT_DAY_COUNT;
}

/** Departs from the likeliest of `dates` only when that is over a year old and another is recent. */
function selectInterpretation(dates: IsoDate[], today: IsoDate): IsoDate | undefined {
  const pastDates = dates.filter((date) => getAgeInDays(date, today) >= -MAX_FUTURE_DAY_COUNT);
  const [likeliestDate] = pastDates;
  if (!likeliestDate || getAgeInDays(likeliestDate, today) <= DAYS_PER_YEAR) {
    return likeliestDate;
  }
  return pastDates.find((date) => isRecent(date, today)) ?? likeliestDate;
}

function listCandidates(lines: ReceiptLine[], options: RecognitionOptions): DateCandidate[] {
  const isMonthFirst = isMonthPrintedFirst(lines, options);
  return lines.flatMap(({ foldedText }, index) =>
    readDates(foldedText, isMonthFirst).flatMap(({ interpretations, precedingText }) => {
      const date = selectInterpretation(interpretations, options.today);
      const previousText = lines[index - 1]?.foldedText ?? '';
      const label = precedingText || (/\d/.test(previousText) ? '' : previousText);
      const context = [previousText, foldedText, lines[index + 1]?.foldedText].join('\n');
      return date ? [{ date, label, context }] : [];
    }),
  );
}

export function findPurchaseDate(
  lines: ReceiptLine[],
  options: RecognitionOptions,
): IsoDate | null {
  const candidates = listCandidates(lines, options);
  const repeatedDates = new Set(listRepeatedValues(candidates.map(({ date }) => date)));
  const rules: Record<string, CandidateRule<DateCandidate>> = {
    isRecent: ({ date }) => isRecent(date, options.today),
    isRepeated: ({ date }) => repeatedDates.has(date),
    isBesideTime: ({ context }) => TIME.test(context),
    hasPurchaseLabel: ({ label }) => PURCHASE_DATE.test(label) && !OTHER_DATE.test(label),
    hasNoOtherLabel: ({ label }) => !OTHER_DATE.test(label),
  };
  return selectBestCandidate(candidates, Object.values(rules))?.date ?? null;
}

import { getDayOfMonth, type IsoDate } from '../../domain/calendar/IsoDate';

/** Formats sorted `dates` of one month as "1–3, 8, 10–11". */
export function formatDayRanges(dates: IsoDate[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const day of dates.map(getDayOfMonth)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.last === day - 1) {
      lastRange.last = day;
    } else {
      ranges.push({ first: day, last: day });
    }
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

import { getWeekday, type IsoDate, type WeekdayIndex } from '../calendar/IsoDate';
import { sumNumbers } from '../sumNumbers';

interface WeekDistance {
  firstDate: IsoDate;
  lastDate: IsoDate;
  km: number;
}

/** Splits consecutive `days` into calendar weeks. The first and the last can be incomplete. */
export function sumDistanceByWeek(
  days: readonly { date: IsoDate; km: number }[],
  firstWeekday: WeekdayIndex,
): WeekDistance[] {
  const weeks: WeekDistance[] = [];
  for (const { date, km } of days) {
    const currentWeek = weeks.at(-1);
    if (!currentWeek || getWeekday(date) === firstWeekday) {
      weeks.push({ firstDate: date, lastDate: date, km });
    } else {
      currentWeek.lastDate = date;
      currentWeek.km = sumNumbers([currentWeek.km, km]);
    }
  }
  return weeks;
}

import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type IsoDate = string;

/** 0 for Sunday to 6 for Saturday, as in `Date.getDay`. */
export type WeekdayIndex = number;

export const DAYS_PER_WEEK = 7;

/** Returns the calendar day of `time` in the device's time zone. */
export function toIsoDate(time: Date | number): IsoDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local noon of `date`, an hour that no daylight-saving change skips. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(`${date}T12:00`);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function getWeekday(date: IsoDate): WeekdayIndex {
  return toLocalDate(date).getDay();
}

export function isWeekend(date: IsoDate): boolean {
  return [0, 6].includes(getWeekday(date));
}

/** Returns the column of `date`, from 0 to 6, in a week that starts on `firstWeekday`. */
export function getIndexInWeek(date: IsoDate, firstWeekday: WeekdayIndex): number {
  return (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function listWeekdays(firstWeekday: WeekdayIndex): WeekdayIndex[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Returns the seven dates of the week that contains `date`. */
export function listWeekDates(date: IsoDate, firstWeekday: WeekdayIndex): IsoDate[] {
  const indexInWeek = getIndexInWeek(date, firstWeekday);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(date, index - indexInWeek));
}

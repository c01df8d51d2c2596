import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { toIsoDate, toLocalDate, type IsoDate } from './IsoDate';

/** A calendar month as `YYYY-MM`. It sorts as a string. */
export type IsoMonth = string;

const MONTHS_PER_YEAR = 12;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Builds a month from `year` and `monthNumber` (1 to 12). */
export function toIsoMonth(year: number, monthNumber: number): IsoMonth {
  return `${year}-${padToTwoDigits(monthNumber)}`;
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getYear(month: IsoMonth): number {
  return Number(month.slice(0, 4));
}

export function getFirstDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(toIsoDate(addMonths(toLocalDate(getFirstDate(month)), monthCount)));
}

export function listMonthDates(month: IsoMonth): IsoDate[] {
  const dayCount = getDaysInMonth(toLocalDate(getFirstDate(month)));
  return Array.from({ length: dayCount }, (_, index) => `${month}-${padToTwoDigits(index + 1)}`);
}

export function listYearMonths(year: number): IsoMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => toIsoMonth(year, index + 1));
}

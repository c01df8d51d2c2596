import { useMemo } from 'react';
import { getFirstDate, getMonth, listMonthDates, type IsoMonth } from '../domain/calendar/IsoMonth';
import { getDayEntry, type DayEntry } from '../domain/day/DayEntry';
import { getQueryData } from '../redux/getQueryData';
import { useDaysQuery } from '../redux/queries/dayQueries';
import type { DaysInRange } from '../services/days/loadDays';

export interface MonthDays {
  month: IsoMonth;
  /** Every day of the month, including the empty ones. */
  days: DayEntry[];
}

function toMonthDays({ firstDate, days }: DaysInRange): MonthDays {
  const month = getMonth(firstDate);
  return { month, days: listMonthDates(month).map((date) => getDayEntry(days, date)) };
}

/** While `month` loads, the result still describes the previous month. */
export function useMonthDays(month: IsoMonth): MonthDays | undefined {
  const data = getQueryData(
    useDaysQuery({ firstDate: getFirstDate(month), lastDate: `${month}-31` }),
  );
  return useMemo(() => data && toMonthDays(data), [data]);
}

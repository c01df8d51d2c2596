import { useMemo } from 'react';
import { getFirstDate, getMonth, type IsoMonth } from '../domain/calendar/IsoMonth';
import type { DayEntry } from '../domain/day/DayEntry';
import { getQueryData } from '../redux/getQueryData';
import { useDaysQuery } from '../redux/queries/dayQueries';

export interface MonthDays {
  month: IsoMonth;
  /** The non-empty days, in date order. */
  days: DayEntry[];
}

/** While `month` loads, the result still describes the previous month. */
export function useMonthDays(month: IsoMonth): MonthDays | undefined {
  const data = getQueryData(
    useDaysQuery({ firstDate: getFirstDate(month), lastDate: `${month}-31` }),
  );
  return useMemo(() => data && { month: getMonth(data.firstDate), days: data.days }, [data]);
}

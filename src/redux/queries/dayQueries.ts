import {
  DAYS_PER_WEEK,
  getIndexInWeek,
  shiftDate,
  type IsoDate,
  type WeekdayIndex,
} from '../../domain/calendar/IsoDate';
import type { DayEntry } from '../../domain/day/DayEntry';
import { loadDays, type DateRange, type DaysInRange } from '../../services/days/loadDays';
import { loadLastWorkingDay } from '../../services/days/loadLastWorkingDay';
import { databaseApi } from '../databaseApi';

/** Returns the week of `date` with both neighbouring weeks, so that a swipe never waits. */
export function getSurroundingWeeks(date: IsoDate, firstWeekday: WeekdayIndex): DateRange {
  const firstDate = shiftDate(date, -getIndexInWeek(date, firstWeekday) - DAYS_PER_WEEK);
  return { firstDate, lastDate: shiftDate(firstDate, 3 * DAYS_PER_WEEK - 1) };
}

export const dayQueries = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    days: build.query<DaysInRange, DateRange>({
      query: (range) => (context) => loadDays(context, range),
      providesTags: ['dayEntry'],
    }),
    lastWorkingDay: build.query<DayEntry | null, IsoDate>({
      query: (beforeDate) => (context) => loadLastWorkingDay(context, beforeDate),
      providesTags: ['dayEntry'],
    }),
  }),
});

export const { useDaysQuery, useLastWorkingDayQuery } = dayQueries;

import type { IsoDate } from '../../domain/calendar/IsoDate';
import type { DayEntry } from '../../domain/day/DayEntry';
import { loadDays, type DateRange, type DaysInRange } from '../../services/days/loadDays';
import { loadLastWorkingDay } from '../../services/days/loadLastWorkingDay';
import { databaseApi } from '../databaseApi';

export const { useDaysQuery, useLastWorkingDayQuery } = databaseApi.injectEndpoints({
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

import { loadDays, type DateRange, type DaysInRange } from '../../services/days/loadDays';
import { databaseApi } from '../databaseApi';

export const { useDaysQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    days: build.query<DaysInRange, DateRange>({
      query: (range) => (context) => loadDays(context, range),
      providesTags: ['dayEntry'],
    }),
  }),
});

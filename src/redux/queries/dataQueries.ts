import { loadDataOverview, type DataOverview } from '../../services/data/loadDataOverview';
import { databaseApi } from '../databaseApi';

export const { useDataOverviewQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    dataOverview: build.query<DataOverview, void>({
      query: () => loadDataOverview,
      providesTags: ['dayEntry', 'receipt', 'monthArchive', 'deviceSetting'],
    }),
  }),
});

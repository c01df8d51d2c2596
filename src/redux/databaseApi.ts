import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ChangeTopic } from '../infrastructure/database/Database';
import { RECORD_TYPES } from '../infrastructure/database/recordTables';
import type { ServiceContext } from '../services/ServiceContext';

type LoadService = (context: ServiceContext) => Promise<unknown>;

export const CHANGE_TOPICS: ChangeTopic[] = [...RECORD_TYPES, 'deviceSetting', 'file'];
const UNUSED_DATA_LIFETIME_SECONDS = 30;

const runLoadService: BaseQueryFn<LoadService, unknown, string> = async (loadData, api) => {
  const context = api.extra as ServiceContext;
  try {
    return { data: await loadData(context) };
  } catch (error) {
    context.adapters.crashReporter.captureError(error);
    return { error: `query ${api.endpoint} failed` };
  }
};

/**
 * Caches what the screens read from SQLite. An endpoint's `query` returns the service that loads
 * its data, and `providesTags` lists the change topics after which it loads again.
 */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: runLoadService,
  tagTypes: CHANGE_TOPICS,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  endpoints: () => ({}),
});

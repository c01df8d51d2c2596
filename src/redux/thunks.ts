import type { ChangeTopic } from '../infrastructure/database/Database';
import type { AppServices } from '../services/AppServices';
import type { AppThunk } from './createAppStore';
import { databaseApi } from './databaseApi';
import { settingsQueries } from './queries/settingsQueries';

export function callService<Result>(service: (services: AppServices) => Result): AppThunk<Result> {
  return (_dispatch, _getState, services) => service(services);
}

/** Loads the queries that stay subscribed while the app runs. */
export function loadInitialData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([
      dispatch(settingsQueries.endpoints.preferences.initiate()).unwrap(),
      dispatch(settingsQueries.endpoints.settings.initiate()).unwrap(),
    ]);
  };
}

/** Reloads the queries that depend on `topics`, and resolves when the cache is current. */
export function refreshQueries(topics: ChangeTopic[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // RTK Query postpones an invalidation while any query is running.
    await Promise.all(dispatch(databaseApi.util.getRunningQueriesThunk()));
    dispatch(databaseApi.util.invalidateTags(topics));
    await Promise.all(dispatch(databaseApi.util.getRunningQueriesThunk()));
  };
}

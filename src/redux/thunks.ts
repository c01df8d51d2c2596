import { createLocalization } from '../i18n/createLocalization';
import type { ChangeTopic } from '../infrastructure/database/Database';
import type { AppServices } from '../services/AppServices';
import { loadUnsavedDayEdits } from '../services/days/unsavedDayEdits';
import type { AppThunk } from './createAppStore';
import { databaseApi } from './databaseApi';
import { dayQueries, getSurroundingWeeks } from './queries/dayQueries';
import { settingsQueries } from './queries/settingsQueries';
import { selectToday } from './slices/calendarSlice';
import { setDayEdit } from './slices/dayEditsSlice';

export function callService<Result>(service: (services: AppServices) => Result): AppThunk<Result> {
  return (_dispatch, _getState, services) => service(services);
}

/** Loads the queries that stay subscribed while the app runs, and what Today shows. */
export function loadInitialData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const [unsavedEdits, { language }] = await Promise.all([
      loadUnsavedDayEdits(services),
      dispatch(settingsQueries.endpoints.preferences.initiate()).unwrap(),
      dispatch(settingsQueries.endpoints.settings.initiate()).unwrap(),
    ]);
    unsavedEdits.forEach((edit) => dispatch(setDayEdit(edit)));
    const { firstWeekday } = createLocalization(
      language,
      services.adapters.localeProvider.getDeviceLocale(),
    );
    const range = getSurroundingWeeks(selectToday(getState()), firstWeekday);
    await dispatch(dayQueries.endpoints.days.initiate(range, { subscribe: false }));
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

import type { IsoDate } from '../domain/calendar/IsoDate';
import { getMonth } from '../domain/calendar/IsoMonth';
import type { ResolvedPreferences } from '../services/preferences/preferences';
import type { Settings } from '../services/settings/loadSettings';
import type { RootState } from './createAppStore';
import { getQueryData } from './getQueryData';
import { settingsQueries } from './queries/settingsQueries';

const selectPreferencesResult = settingsQueries.endpoints.preferences.select();
const selectSettingsResult = settingsQueries.endpoints.settings.select();

function requireLoaded<Data>(data: Data | undefined): Data {
  if (data === undefined) {
    throw new Error('loadInitialData must finish before the first render');
  }
  return data;
}

export function selectPreferences(state: RootState): ResolvedPreferences {
  // The error boundary needs a language and a theme, so a failed reload keeps the last ones.
  return requireLoaded(selectPreferencesResult(state).data);
}

export function selectSettings(state: RootState): Settings {
  return requireLoaded(getQueryData(selectSettingsResult(state)));
}

/** Returns a date with an unsaved edit. The edits of an archived month wait until it is reopened. */
export function selectUnsavedDate(state: RootState): IsoDate | undefined {
  const { archivedMonths } = selectSettings(state);
  return Object.keys(state.dayEdits).find((date) => !archivedMonths.includes(getMonth(date)));
}

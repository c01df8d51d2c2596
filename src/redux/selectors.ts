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

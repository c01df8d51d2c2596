import { loadPreferences, type ResolvedPreferences } from '../../services/preferences/preferences';
import { loadSettings, type Settings } from '../../services/settings/loadSettings';
import { databaseApi } from '../databaseApi';

export const settingsQueries = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    preferences: build.query<ResolvedPreferences, void>({
      query: () => loadPreferences,
      providesTags: ['deviceSetting'],
    }),
    settings: build.query<Settings, void>({
      query: () => loadSettings,
      providesTags: [
        'category',
        'dayType',
        'shortcut',
        'place',
        'ratePeriod',
        'reportDetails',
        'weeklySchedule',
        'monthArchive',
      ],
    }),
  }),
});

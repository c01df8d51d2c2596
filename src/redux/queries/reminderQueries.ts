import type { ReminderSettings } from '../../domain/reminders/planReminders';
import { loadReminderSettings } from '../../services/reminders/reminderSettings';
import { databaseApi } from '../databaseApi';

export const { useReminderSettingsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    reminderSettings: build.query<ReminderSettings, void>({
      query: () => loadReminderSettings,
      providesTags: ['deviceSetting'],
    }),
  }),
});

import type { ReminderSettings } from '../../domain/reminders/planReminders';
import {
  readDeviceSetting,
  updateDeviceSetting,
  type DeviceSetting,
} from '../../infrastructure/database/deviceSettings';
import type { ServiceContext } from '../ServiceContext';

const REMINDER_SETTING: DeviceSetting<ReminderSettings> = {
  key: 'reminders',
  defaultValue: {
    isDailyEnabled: false,
    isMonthEndEnabled: false,
    weekdays: [1, 2, 3, 4, 5],
    time: { hours: 18, minutes: 0 },
  },
};

export function loadReminderSettings({ database }: ServiceContext): Promise<ReminderSettings> {
  return database.read((session) => readDeviceSetting(session, REMINDER_SETTING));
}

export function updateReminderSettings(
  { database }: ServiceContext,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  return database.write((transaction) =>
    updateDeviceSetting(transaction, REMINDER_SETTING, changes),
  );
}

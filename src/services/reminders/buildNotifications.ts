import { shiftDate, toIsoDate } from '../../domain/calendar/IsoDate';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { PLANNED_DAY_COUNT, planReminders } from '../../domain/reminders/planReminders';
import type { Localization } from '../../i18n/createLocalization';
import { listArchivedMonths } from '../../infrastructure/database/repositories/archiveRepository';
import { listDaysBetween } from '../../infrastructure/database/repositories/monthRepository';
import type { ScheduledNotification } from '../../infrastructure/device/notifications/Notifications';
import type { ServiceContext } from '../ServiceContext';
import { loadReminderSettings } from './reminderSettings';

export async function buildNotifications(
  context: ServiceContext,
  { t }: Localization,
): Promise<ScheduledNotification[]> {
  const settings = await loadReminderSettings(context);
  if (!settings.isDailyEnabled && !settings.isMonthEndEnabled) {
    return [];
  }
  const currentTime = context.adapters.clock.getCurrentTime();
  const today = toIsoDate(currentTime);
  const days = await context.database.read((session) =>
    listDaysBetween(session, today, shiftDate(today, PLANNED_DAY_COUNT)),
  );
  const archivedMonths = await context.database.read(listArchivedMonths);
  const filledDates = days.map((day) => day.date);
  return planReminders({ settings, currentTime, filledDates, archivedMonths }).map(
    ({ kind, date, triggerTime }) => ({
      id: `${kind}-${date}`,
      triggerTime,
      title: t(`reminders.${kind}.notificationTitle`),
      body: t(`reminders.${kind}.notificationBody`),
      target:
        kind === 'daily' ? { screen: 'day', date } : { screen: 'preview', month: getMonth(date) },
    }),
  );
}

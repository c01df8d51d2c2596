import { set } from 'date-fns/set';
import {
  getWeekday,
  shiftDate,
  toIsoDate,
  toLocalDate,
  type IsoDate,
  type WeekdayIndex,
} from '../calendar/IsoDate';
import { getMonth, type IsoMonth } from '../calendar/IsoMonth';

export interface ReminderSettings {
  isDailyEnabled: boolean;
  isMonthEndEnabled: boolean;
  weekdays: WeekdayIndex[];
  /** Local time of both reminders. */
  time: { hours: number; minutes: number };
}

interface PlannedReminder {
  kind: 'daily' | 'monthEnd';
  date: IsoDate;
  /** Milliseconds since the epoch. */
  triggerTime: number;
}

interface ReminderInput {
  settings: ReminderSettings;
  currentTime: number;
  filledDates: IsoDate[];
  archivedMonths: IsoMonth[];
}

/** iOS keeps 64 notifications. This many days hold at most 61 daily and 3 month-end reminders. */
export const PLANNED_DAY_COUNT = 61;

/** Returns `time` on `date` in the device's time zone. */
export function toLocalTime(date: IsoDate, time: ReminderSettings['time']): Date {
  return set(toLocalDate(date), time);
}

export function planReminders({
  settings,
  currentTime,
  filledDates,
  archivedMonths,
}: ReminderInput): PlannedReminder[] {
  const reminders: PlannedReminder[] = [];
  for (let dayOffset = 0; dayOffset < PLANNED_DAY_COUNT; dayOffset++) {
    const date = shiftDate(toIsoDate(currentTime), dayOffset);
    const triggerTime = toLocalTime(date, settings.time).getTime();
    const isReminderDay = settings.isDailyEnabled && settings.weekdays.includes(getWeekday(date));
    if (isReminderDay && !filledDates.includes(date)) {
      reminders.push({ kind: 'daily', date, triggerTime });
    }
    const isMonthEnd = getMonth(shiftDate(date, 1)) !== getMonth(date);
    if (settings.isMonthEndEnabled && isMonthEnd && !archivedMonths.includes(getMonth(date))) {
      reminders.push({ kind: 'monthEnd', date, triggerTime });
    }
  }
  return reminders.filter((reminder) => reminder.triggerTime > currentTime);
}

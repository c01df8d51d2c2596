import { getWeekday, isWeekend, type IsoDate } from '../calendar/IsoDate';
import { findById, type Catalog } from '../catalog/Catalog';
import type { DayEntry } from '../day/DayEntry';
import { listTemplates, type NamedTemplate } from '../day/DayTemplate';
import type { WeeklySchedule } from './WeeklySchedule';

/** The usual week by `WeekdayIndex`; `undefined` for a day off. */
export type UsualWeek = (NamedTemplate | undefined)[];

export interface ScheduledDay {
  date: IsoDate;
  template: NamedTemplate;
}

/** A weekday whose template was hidden or deleted becomes a day off. */
export function resolveUsualWeek(schedule: WeeklySchedule, catalog: Catalog): UsualWeek {
  const templates = listTemplates(catalog);
  return schedule.templates.map((template) => findById(templates, template?.id ?? null));
}

/** Returns the empty `days` that have a template in `usualWeek`. */
export function planScheduledDays(days: readonly DayEntry[], usualWeek: UsualWeek): ScheduledDay[] {
  return days.flatMap(({ date, status }) => {
    const template = usualWeek[getWeekday(date)];
    return template && status === 'empty' ? [{ date, template }] : [];
  });
}

/** Without a usual week, Monday to Friday count as working days. */
export function isUsualWorkingDay(date: IsoDate, usualWeek: UsualWeek): boolean {
  return usualWeek.some(Boolean) ? usualWeek[getWeekday(date)] !== undefined : !isWeekend(date);
}

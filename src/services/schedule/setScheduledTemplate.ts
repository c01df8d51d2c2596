import type { WeekdayIndex } from '../../domain/calendar/IsoDate';
import type { DayTemplate } from '../../domain/day/DayTemplate';
import { readWeeklySchedule } from '../../infrastructure/database/repositories/catalogRepository';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

/** Sets the usual template of `weekdays`; `null` makes them days off. */
export function setScheduledTemplate(
  { database }: ServiceContext,
  weekdays: WeekdayIndex[],
  template: DayTemplate | null,
): Promise<void> {
  return database.write(async (transaction) => {
    const schedule = await readWeeklySchedule(transaction);
    const entry = template && { kind: template.kind, id: template.id };
    const templates = schedule.templates.map((current, weekday) =>
      weekdays.includes(weekday) ? entry : current,
    );
    await saveRecord(transaction, 'weeklySchedule', { ...schedule, templates });
  });
}

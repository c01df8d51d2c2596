import { getWeekday, type IsoDate } from '../../domain/calendar/IsoDate';
import { applyTemplate } from '../../domain/day/applyTemplate';
import { resolveUsualWeek } from '../../domain/schedule/planScheduledDays';
import {
  readCatalog,
  readWeeklySchedule,
} from '../../infrastructure/database/repositories/catalogRepository';
import { toAutomaticWrite } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';
import { updateDays, type DayChange } from '../days/updateDays';

/** Applies the usual week, as drafts, to those of `dates` that are still empty. */
export function fillScheduledDays(
  { database }: ServiceContext,
  dates: IsoDate[],
): Promise<DayChange[]> {
  return database.write(async (transaction) => {
    const catalog = await readCatalog(transaction);
    const usualWeek = resolveUsualWeek(await readWeeklySchedule(transaction), catalog);
    return updateDays(toAutomaticWrite(transaction), dates, (day) => {
      const template = usualWeek[getWeekday(day.date)];
      return template && day.status === 'empty' ? applyTemplate(day, template, catalog) : day;
    });
  });
}

import type { IsoDate } from '../../domain/calendar/IsoDate';
import { applyDayAction, type DayAction } from '../../domain/day/applyDayAction';
import { readCatalog } from '../../infrastructure/database/repositories/catalogRepository';
import type { ServiceContext } from '../ServiceContext';
import { updateDays, type DayChange } from './updateDays';

export function applyActionToDays(
  { database }: ServiceContext,
  dates: IsoDate[],
  action: DayAction,
): Promise<DayChange[]> {
  return database.write(async (transaction) => {
    const catalog = await readCatalog(transaction);
    return updateDays(transaction, dates, (day) => applyDayAction(day, action, catalog));
  });
}

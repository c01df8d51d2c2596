import type { IsoDate } from '../../domain/calendar/IsoDate';
import type { DayTemplate } from '../../domain/day/DayTemplate';
import { applyTemplate } from '../../domain/day/applyTemplate';
import type { Transaction } from '../../infrastructure/database/Database';
import { readCatalog } from '../../infrastructure/database/repositories/catalogRepository';
import { updateDays, type DayChange } from './updateDays';

export async function applyTemplateToDays(
  transaction: Transaction,
  dates: IsoDate[],
  template: DayTemplate,
): Promise<DayChange[]> {
  const catalog = await readCatalog(transaction);
  return updateDays(transaction, dates, (day) => applyTemplate(day, template, catalog));
}

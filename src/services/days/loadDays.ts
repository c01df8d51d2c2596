import type { IsoDate } from '../../domain/calendar/IsoDate';
import type { DayEntry } from '../../domain/day/DayEntry';
import { listDaysBetween } from '../../infrastructure/database/repositories/monthRepository';
import type { ServiceContext } from '../ServiceContext';

export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export interface DaysInRange extends DateRange {
  /** The non-empty days, in date order. */
  days: DayEntry[];
}

export async function loadDays(
  { database }: ServiceContext,
  range: DateRange,
): Promise<DaysInRange> {
  const days = await database.read((session) =>
    listDaysBetween(session, range.firstDate, range.lastDate),
  );
  return { ...range, days };
}

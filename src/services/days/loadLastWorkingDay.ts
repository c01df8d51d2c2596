import type { IsoDate } from '../../domain/calendar/IsoDate';
import type { DayEntry } from '../../domain/day/DayEntry';
import { findLastWorkingDay } from '../../infrastructure/database/repositories/monthRepository';
import type { ServiceContext } from '../ServiceContext';

export async function loadLastWorkingDay(
  { database }: ServiceContext,
  beforeDate: IsoDate,
): Promise<DayEntry | null> {
  return (await database.read((session) => findLastWorkingDay(session, beforeDate))) ?? null;
}

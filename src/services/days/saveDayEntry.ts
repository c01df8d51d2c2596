import type { DayEntry } from '../../domain/day/DayEntry';
import type { ServiceContext } from '../ServiceContext';
import { updateDays } from './updateDays';

/** Stores `day` with `status`. A checked day saved without a change stays checked. */
export async function saveDayEntry(
  { database }: ServiceContext,
  day: DayEntry,
  status: 'draft' | 'checked',
): Promise<void> {
  await database.write((transaction) =>
    updateDays(transaction, [day.date], () => ({ ...day, status })),
  );
}

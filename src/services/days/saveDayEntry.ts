import { rebaseDay, type EditedDay } from '../../domain/day/rebaseDay';
import type { ServiceContext } from '../ServiceContext';
import { updateDays } from './updateDays';

/** Stores the changes in `edit` with `status`. A checked day without a change stays checked. */
export async function saveDayEntry(
  { database }: ServiceContext,
  edit: EditedDay,
  status: 'draft' | 'checked',
): Promise<void> {
  await database.write((transaction) =>
    updateDays(transaction, [edit.day.date], (storedDay) => ({
      ...rebaseDay(edit, storedDay),
      status,
    })),
  );
}

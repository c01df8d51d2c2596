import type { IsoDate } from '../../domain/calendar/IsoDate';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { createEmptyDay, type DayEntry } from '../../domain/day/DayEntry';
import { hasSameContent } from '../../domain/day/editDay';
import { findExceededLimit } from '../../domain/day/findExceededLimit';
import type { Transaction } from '../../infrastructure/database/Database';
import { findRecord } from '../../infrastructure/database/readRecords';
import { deleteRecord, saveRecord } from '../../infrastructure/database/writeRecords';
import { LocalizedError } from '../LocalizedError';
import { assertMonthsOpen } from '../months/assertMonthsOpen';

export interface DayChange {
  previous: DayEntry;
  current: DayEntry;
}

async function writeDay(transaction: Transaction, day: DayEntry): Promise<void> {
  const limit = findExceededLimit(day);
  if (limit) {
    throw new LocalizedError(`day.limits.${limit.field}`, { max: limit.max });
  }
  if (day.status === 'empty') {
    await deleteRecord(transaction, 'dayEntry', day.date);
  } else {
    await saveRecord(transaction, 'dayEntry', day);
  }
}

/** The one write path for days: it enforces the limits and the read-only rule for archives. */
export async function updateDays(
  transaction: Transaction,
  dates: IsoDate[],
  updateDay: (storedDay: DayEntry) => DayEntry,
): Promise<DayChange[]> {
  await assertMonthsOpen(transaction, dates.map(getMonth));
  const changes: DayChange[] = [];
  for (const date of dates) {
    const previous = (await findRecord(transaction, 'dayEntry', date)) ?? createEmptyDay(date);
    const updatedDay = updateDay(previous);
    const staysChecked =
      previous.status === 'checked' &&
      updatedDay.status === 'draft' &&
      hasSameContent(previous, updatedDay);
    const current = staysChecked ? previous : updatedDay;
    await writeDay(transaction, current);
    changes.push({ previous, current });
  }
  return changes;
}

/** Restores each day's previous value, except where the day was edited after `changes`. */
export async function revertDays(transaction: Transaction, changes: DayChange[]): Promise<void> {
  await assertMonthsOpen(
    transaction,
    changes.map(({ previous }) => getMonth(previous.date)),
  );
  for (const { previous, current } of changes) {
    const storedDay = await findRecord(transaction, 'dayEntry', previous.date);
    if (hasSameContent(storedDay ?? createEmptyDay(previous.date), current)) {
      await writeDay(transaction, previous);
    }
  }
}

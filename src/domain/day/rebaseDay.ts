import type { DayEntry } from './DayEntry';
import { getCategoryHours, hasSameContent, normalizeHours } from './editDay';

/** A day as the user has edited it, with the stored day from which the editing started. */
export interface EditedDay {
  baseDay: DayEntry;
  day: DayEntry;
}

/**
 * Applies only the user's changes to `storedDay`, which sync or the watch may have changed since
 * the editing started.
 */
export function rebaseDay({ baseDay, day }: EditedDay, storedDay: DayEntry): DayEntry {
  // A switch between work and leave concerns the whole day.
  if (hasSameContent(baseDay, storedDay) || day.leaveKind !== baseDay.leaveKind) {
    return day;
  }

  function chooseValue<Value>(getValue: (entry: DayEntry) => Value): Value {
    return getValue(getValue(day) === getValue(baseDay) ? storedDay : day);
  }

  const categoryIds = new Set([...day.hours, ...storedDay.hours].map((entry) => entry.categoryId));
  const hours = [...categoryIds].map((categoryId) => ({
    categoryId,
    hours: chooseValue((entry) => getCategoryHours(entry.hours, categoryId)),
  }));
  return {
    ...day,
    hours: normalizeHours(hours),
    placeId: chooseValue((entry) => entry.placeId),
    dayTypeId: chooseValue((entry) => entry.dayTypeId),
    leaveKind: storedDay.leaveKind,
    km: chooseValue((entry) => entry.km),
    kmSource: chooseValue((entry) => entry.kmSource),
    allowance: chooseValue((entry) => entry.allowance),
    note: chooseValue((entry) => entry.note),
  };
}

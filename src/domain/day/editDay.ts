import isDeepEqual from 'fast-deep-equal';
import type { IsoDate } from '../calendar/IsoDate';
import type { Place } from '../catalog/Place';
import type { CategoryHours, DayEntry, LeaveKind } from './DayEntry';

type DayChanges = Partial<Omit<DayEntry, 'date' | 'status'>>;

/** Applies `changes`. Any edit makes the day a draft. */
export function editDay(day: DayEntry, changes: DayChanges): DayEntry {
  return { ...day, ...changes, status: 'draft' };
}

/** Drops zero entries and sorts the rest, so that equal hours compare as equal. */
export function normalizeHours(entries: readonly CategoryHours[]): CategoryHours[] {
  return entries
    .filter((entry) => entry.hours > 0)
    .sort((first, second) => (first.categoryId < second.categoryId ? -1 : 1));
}

export function getCategoryHours(entries: readonly CategoryHours[], categoryId: string): number {
  return entries.find((entry) => entry.categoryId === categoryId)?.hours ?? 0;
}

export function setCategoryHours(day: DayEntry, categoryId: string, hours: number): DayEntry {
  const otherEntries = day.hours.filter((entry) => entry.categoryId !== categoryId);
  return editDay(day, { hours: normalizeHours([...otherEntries, { categoryId, hours }]) });
}

/** Sets the typed distance. `null` is an emptied field, which a place's default may fill again. */
export function setDistance(day: DayEntry, km: number | null): DayEntry {
  return editDay(day, { km: km ?? 0, kmSource: km === null ? 'place' : 'typed' });
}

export function setPlace(day: DayEntry, place: Place | undefined): DayEntry {
  const km = day.kmSource === 'place' ? (place?.defaultKm ?? 0) : day.km;
  return editDay(day, { placeId: place?.id ?? null, km });
}

/** Switching to leave or recovery resets the values of a working day. */
export function setLeaveKind(day: DayEntry, leaveKind: LeaveKind): DayEntry {
  if (leaveKind === day.leaveKind) {
    return day;
  }
  const switchedDay = editDay(day, { leaveKind, dayTypeId: null });
  if (leaveKind === 'none') {
    return switchedDay;
  }
  return { ...switchedDay, hours: [], placeId: null, km: 0, kmSource: 'place', allowance: false };
}

/** Returns whether `day` holds values that switching to leave or recovery would reset. */
export function hasWorkValues(day: DayEntry): boolean {
  return day.hours.length > 0 || day.km > 0 || day.allowance;
}

/** Compares what the user sees, which excludes `status` and `kmSource`. */
export function hasSameContent(first: DayEntry, second: DayEntry): boolean {
  return isDeepEqual(first, { ...second, status: first.status, kmSource: first.kmSource });
}

/** Copies `source` to `date`. A later change of place may replace the copied distance. */
export function copyDay(source: DayEntry, date: IsoDate): DayEntry {
  return { ...source, date, kmSource: 'place', status: 'draft' };
}

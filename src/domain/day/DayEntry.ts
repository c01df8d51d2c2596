import type { IsoDate } from '../calendar/IsoDate';

export type LeaveKind = 'none' | 'leave' | 'recovery';
export type DayStatus = 'empty' | 'draft' | 'checked';

/** The origin of `km`, in decreasing priority. A lower priority never overwrites a higher one. */
export type KmSource = 'typed' | 'shortcut' | 'place';

export interface CategoryHours {
  categoryId: string;
  /** A positive multiple of 0.25. */
  hours: number;
}

/** A day with status `empty` has no row in the database. */
export interface DayEntry {
  date: IsoDate;
  hours: CategoryHours[];
  placeId: string | null;
  dayTypeId: string | null;
  leaveKind: LeaveKind;
  /** At most two decimals. */
  km: number;
  kmSource: KmSource;
  allowance: boolean;
  status: DayStatus;
  note: string;
}

export function createEmptyDay(date: IsoDate): DayEntry {
  return {
    date,
    hours: [],
    placeId: null,
    dayTypeId: null,
    leaveKind: 'none',
    km: 0,
    kmSource: 'place',
    allowance: false,
    status: 'empty',
    note: '',
  };
}

/** Returns the entry for `date` in `days`, or an empty day. */
export function getDayEntry(days: readonly DayEntry[], date: IsoDate): DayEntry {
  return days.find((day) => day.date === date) ?? createEmptyDay(date);
}

export function sumHours(entries: readonly { hours: number }[]): number {
  return entries.reduce((total, entry) => total + entry.hours, 0);
}

import type { CategoryHours, LeaveKind } from '../day/DayEntry';

export interface DayType {
  id: string;
  name: string;
  order: number;
  hours: CategoryHours[];
  placeId: string | null;
  leaveKind: LeaveKind;
  /** Whether applying this day type turns the daily allowance on. */
  allowance: boolean;
  archived: boolean;
}

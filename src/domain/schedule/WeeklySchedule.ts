import type { DayTemplate } from '../day/DayTemplate';

export interface WeeklySchedule {
  id: 'default';
  /** Seven entries indexed by `WeekdayIndex`; `null` for a day off. */
  templates: (DayTemplate | null)[];
}

export const EMPTY_WEEKLY_SCHEDULE: WeeklySchedule = {
  id: 'default',
  templates: [null, null, null, null, null, null, null],
};

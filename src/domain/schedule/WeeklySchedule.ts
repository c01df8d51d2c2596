import type { DayTemplate } from '../day/DayTemplate';

export interface WeeklySchedule {
  id: 'default';
  /** Seven entries indexed by `WeekdayIndex`; `null` for a day off. */
  templates: (DayTemplate | null)[];
}

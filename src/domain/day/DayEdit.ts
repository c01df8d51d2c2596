import type { EditedDay } from './rebaseDay';

/** The unsaved state of one day. `day` holds the last valid value of each numeric field. */
export interface DayEdit extends EditedDay {
  /** The hours as typed, by category id. */
  hoursTexts: Record<string, string>;
  /** The distance as typed, or `null` when the field shows `day.km`. */
  distanceText: string | null;
}

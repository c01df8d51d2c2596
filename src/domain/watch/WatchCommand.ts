import type { IsoDate } from '../calendar/IsoDate';
import type { DayTemplate } from '../day/DayTemplate';

/** A tap on the watch. targets/watch/WatchCommand.swift mirrors it. */
export interface WatchCommand {
  id: string;
  /** The day that the watch displayed, which can be earlier than the day of delivery. */
  date: IsoDate;
  /** Milliseconds since the epoch. */
  tapTime: number;
  template: DayTemplate;
}

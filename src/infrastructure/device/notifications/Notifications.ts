import type { IsoDate } from '../../../domain/calendar/IsoDate';
import type { IsoMonth } from '../../../domain/calendar/IsoMonth';

export type NotificationTarget =
  { screen: 'day'; date: IsoDate } | { screen: 'preview'; month: IsoMonth };

export interface ScheduledNotification {
  id: string;
  /** Milliseconds since the epoch. */
  triggerTime: number;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  /** Replaces all scheduled notifications. Android shows `channelName` in system settings. */
  replaceSchedule(notifications: ScheduledNotification[], channelName: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener(listener: (target: NotificationTarget) => void): () => void;
}

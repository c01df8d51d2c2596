import type { IsoDate } from '../calendar/IsoDate';
import type { DayStatus } from '../day/DayEntry';
import type { DayTemplate } from '../day/DayTemplate';

/** Everything that the watch displays, translated. targets/watch/WatchState.swift mirrors it. */
export interface WatchState {
  /** Today and the following days. The state is stale when the watch's date is not among them. */
  days: WatchDay[];
  /** Only the sections that have items. */
  sections: WatchSection[];
  labels: WatchLabels;
  /** The watch shows a command as pending until its id appears here. */
  lastCommandId: string | null;
}

export interface WatchDay {
  date: IsoDate;
  title: string;
  status: DayStatus;
  statusLabel: string;
  hoursLabel: string;
  summary: string;
  segments: WatchRingSegment[];
  isReadOnly: boolean;
}

/** An arc of the hours ring, in fractions of a clockwise turn from the top. */
export interface WatchRingSegment {
  /** `#RRGGBB` */
  color: string;
  startFraction: number;
  endFraction: number;
}

export interface WatchSection {
  title: string;
  items: WatchItem[];
}

export type WatchIcon = 'work' | 'leave' | 'recovery' | 'shortcut';

export interface WatchItem {
  template: DayTemplate;
  title: string;
  summary: string;
  icon: WatchIcon;
}

export interface WatchLabels {
  pending: string;
  replaceTitle: string;
  replaceAction: string;
  cancelAction: string;
  emptyMessage: string;
  readOnlyMessage: string;
  staleMessage: string;
}

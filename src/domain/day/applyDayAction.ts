import type { Catalog } from '../catalog/Catalog';
import { createEmptyDay, type DayEntry } from './DayEntry';
import type { DayTemplate } from './DayTemplate';
import { applyTemplate } from './applyTemplate';
import { setLeaveKind } from './editDay';

/** An edit that can apply to several days at once. */
export type DayAction = DayTemplate | { kind: 'leave' | 'recovery' | 'check' | 'clear' };

export function applyDayAction(day: DayEntry, action: DayAction, catalog: Catalog): DayEntry {
  switch (action.kind) {
    case 'dayType':
    case 'shortcut':
      return applyTemplate(day, action, catalog);
    case 'leave':
    case 'recovery':
      return setLeaveKind(day, action.kind);
    case 'check':
      return { ...day, status: 'checked' };
    case 'clear':
      return createEmptyDay(day.date);
  }
}

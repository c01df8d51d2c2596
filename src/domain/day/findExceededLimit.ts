import { MAX_HOURS_PER_DAY, MAX_KM_PER_DAY, MAX_NOTE_LENGTH } from '../limits';
import { sumHours, type DayEntry } from './DayEntry';

interface DayLimit {
  field: 'hours' | 'km' | 'note';
  max: number;
}

export function findExceededLimit(day: DayEntry): DayLimit | null {
  if (sumHours(day.hours) > MAX_HOURS_PER_DAY) {
    return { field: 'hours', max: MAX_HOURS_PER_DAY };
  }
  if (day.km > MAX_KM_PER_DAY) {
    return { field: 'km', max: MAX_KM_PER_DAY };
  }
  return day.note.length > MAX_NOTE_LENGTH ? { field: 'note', max: MAX_NOTE_LENGTH } : null;
}

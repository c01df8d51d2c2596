import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getWeekday,
  shiftDate,
  type IsoDate,
} from '../../src/domain/calendar/IsoDate';
import { listMonthDates, type IsoMonth } from '../../src/domain/calendar/IsoMonth';
import { createEmptyDay, type DayEntry } from '../../src/domain/day/DayEntry';
import type { DayTemplate } from '../../src/domain/day/DayTemplate';
import { applyTemplate } from '../../src/domain/day/applyTemplate';
import { CATALOG, listHours, WEEKLY_SCHEDULE } from './sampleCatalog';

const [SUNDAY, WEDNESDAY, FRIDAY] = [0, 3, 5];

/** The days that differ from the weekly schedule, such as the second Friday of each month. */
const EXCEPTIONS: { occurrence: number; weekday: number; fields: Partial<DayEntry> }[] = [
  {
    occurrence: 1,
    weekday: FRIDAY,
    fields: {
      hours: listHours({ visits: 5, admin: 1 }),
      placeId: 'vienne',
      km: 68,
      allowance: true,
      note: 'Home – Vienne, apprentice visits',
    },
  },
  { occurrence: 2, weekday: WEDNESDAY, fields: { leaveKind: 'recovery' } },
  { occurrence: 2, weekday: FRIDAY, fields: { leaveKind: 'leave' } },
  {
    occurrence: 2,
    weekday: SUNDAY,
    fields: { hours: listHours({ visits: 4 }), placeId: 'campus', km: 42, note: 'Open day' },
  },
  {
    occurrence: 4,
    weekday: WEDNESDAY,
    fields: {
      hours: listHours({ preparation: 1, visits: 6.5 }),
      placeId: 'vienne',
      km: 91.5,
      kmSource: 'typed',
      allowance: true,
      note: 'Home – Vienne – Givors, placement reviews',
    },
  },
];

function createDayFromTemplate(date: IsoDate, template: DayTemplate): DayEntry {
  const day = applyTemplate(createEmptyDay(date), template, CATALOG);
  return template.kind === 'shortcut'
    ? { ...day, note: 'Home – Lyon, adult literacy course' }
    : day;
}

function createPastDay(date: IsoDate): DayEntry | null {
  const weekday = getWeekday(date);
  const occurrence = Math.ceil(getDayOfMonth(date) / DAYS_PER_WEEK);
  const exception = EXCEPTIONS.find(
    (day) => day.weekday === weekday && day.occurrence === occurrence,
  );
  if (exception) {
    return { ...createEmptyDay(date), ...exception.fields };
  }
  const template = WEEKLY_SCHEDULE.templates[weekday];
  return template ? createDayFromTemplate(date, template) : null;
}

/** Today and the last day logged before it are drafts, yesterday is empty, the rest is checked. */
export function createSampleDays(months: IsoMonth[], today: IsoDate): DayEntry[] {
  const yesterday = shiftDate(today, -1);
  const pastDays = months
    .flatMap(listMonthDates)
    .filter((date) => date < yesterday)
    .flatMap((date) => createPastDay(date) ?? [])
    .map((day, index, days): DayEntry => ({
      ...day,
      status: index === days.length - 1 ? 'draft' : 'checked',
    }));
  const currentDay = createDayFromTemplate(today, { kind: 'dayType', id: 'course-day' });
  return [...pastDays, { ...currentDay, status: 'draft' }];
}

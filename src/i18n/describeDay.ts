import { findById, type Catalog } from '../domain/catalog/Catalog';
import { sumHours, type DayEntry } from '../domain/day/DayEntry';
import type { Localization } from './createLocalization';

/** Summarises `day`, such as "8 h · Campus · 42 km". */
export function describeDay(
  day: DayEntry,
  catalog: Catalog,
  { t, formatHours, formatDistance }: Localization,
): string {
  return [
    day.leaveKind !== 'none' && t(`common.leaveKind.${day.leaveKind}`),
    day.hours.length > 0 && formatHours(sumHours(day.hours)),
    findById(catalog.places, day.placeId)?.name,
    day.km > 0 && formatDistance(day.km),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the label of a calendar cell, such as "Thursday 18 March 2027, Draft, 8 h". */
export function describeDayForScreenReader(
  day: DayEntry,
  { t, formatDate, formatHours }: Localization,
): string {
  return [
    formatDate(day.date, 'full'),
    t(`common.dayStatus.${day.status}`),
    day.leaveKind !== 'none' && t(`common.leaveKind.${day.leaveKind}`),
    day.status !== 'empty' && formatHours(sumHours(day.hours)),
  ]
    .filter(Boolean)
    .join(', ');
}

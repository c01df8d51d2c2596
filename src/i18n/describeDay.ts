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

import { findById } from '../catalog/Catalog';
import { CATEGORY_COLORS, type Category } from '../catalog/Category';
import { sumHours, type CategoryHours } from '../day/DayEntry';
import type { WatchRingSegment } from './WatchState';

/** Smaller than the shortest segment, which is a quarter hour of 24 hours. */
const GAP_FRACTION = 0.01;

/** Divides the ring among the categories in proportion to their `hours`. */
export function buildRingSegments(
  hours: CategoryHours[],
  categories: Category[],
): WatchRingSegment[] {
  const totalHours = sumHours(hours);
  const gapFraction = hours.length > 1 ? GAP_FRACTION : 0;
  return hours.map((entry, index) => {
    const precedingHours = sumHours(hours.slice(0, index));
    return {
      color: findById(categories, entry.categoryId)?.color ?? CATEGORY_COLORS[0],
      startFraction: precedingHours / totalHours,
      endFraction: (precedingHours + entry.hours) / totalHours - gapFraction,
    };
  });
}

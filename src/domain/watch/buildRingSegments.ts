import type { Category } from '../catalog/Category';
import { sumHours, type CategoryHours } from '../day/DayEntry';
import type { WatchRingSegment } from './WatchState';

/** Smaller than the shortest segment, which is a quarter hour of 24 hours. */
const GAP_FRACTION = 0.01;

/** Divides the ring in proportion to `hours`, in the order of `categories`. */
export function buildRingSegments(
  hours: CategoryHours[],
  categories: Category[],
): WatchRingSegment[] {
  const entries = categories.flatMap(({ id, color }) =>
    hours.filter((entry) => entry.categoryId === id).map((entry) => ({ ...entry, color })),
  );
  const totalHours = sumHours(entries);
  const gapFraction = entries.length > 1 ? GAP_FRACTION : 0;
  return entries.map((entry, index) => {
    const precedingHours = sumHours(entries.slice(0, index));
    return {
      color: entry.color,
      startFraction: precedingHours / totalHours,
      endFraction: (precedingHours + entry.hours) / totalHours - gapFraction,
    };
  });
}

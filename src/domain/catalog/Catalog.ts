import type { Category, NamedCategory } from './Category';
import type { DayType } from './DayType';
import type { Place } from './Place';
import type { Shortcut } from './Shortcut';

/** The user's lists, each sorted by `order` and including its archived items. */
export interface Catalog {
  categories: Category[];
  dayTypes: DayType[];
  shortcuts: Shortcut[];
  places: Place[];
}

export interface NamedCatalog extends Catalog {
  categories: NamedCategory[];
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null,
): Item | undefined {
  return items.find((item) => item.id === id);
}

/** Returns the `order` that sorts a new item after all `items`. */
export function getNextOrder(items: readonly { order: number }[]): number {
  return Math.max(-1, ...items.map((item) => item.order)) + 1;
}

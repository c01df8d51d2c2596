import type { Catalog } from '../../../domain/catalog/Catalog';
import type { Session } from '../Database';
import { listRecords } from '../readRecords';

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.order - second.order);
}

export async function readCatalog(session: Session): Promise<Catalog> {
  return {
    categories: sortByOrder(await listRecords(session, 'category')),
    dayTypes: sortByOrder(await listRecords(session, 'dayType')),
    shortcuts: sortByOrder(await listRecords(session, 'shortcut')),
    places: sortByOrder(await listRecords(session, 'place')),
  };
}

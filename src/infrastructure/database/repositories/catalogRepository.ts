import type { Catalog } from '../../../domain/catalog/Catalog';
import {
  EMPTY_WEEKLY_SCHEDULE,
  type WeeklySchedule,
} from '../../../domain/schedule/WeeklySchedule';
import type { Session } from '../Database';
import { findRecord, listRecords } from '../readRecords';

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

export async function readWeeklySchedule(session: Session): Promise<WeeklySchedule> {
  return (await findRecord(session, 'weeklySchedule', 'default')) ?? EMPTY_WEEKLY_SCHEDULE;
}

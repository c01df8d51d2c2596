import type { Catalog } from '../../../domain/catalog/Catalog';
import type { ArchivableItemType } from '../../../domain/catalog/CatalogItemType';
import type { RecordsByType } from '../../../domain/records/RecordType';
import {
  EMPTY_WEEKLY_SCHEDULE,
  type WeeklySchedule,
} from '../../../domain/schedule/WeeklySchedule';
import type { Session } from '../Database';
import { findRecord, listRecords, listVersionedRecords } from '../readRecords';

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.order - second.order);
}

/** One device can delete an item while another uses it, so a deleted item is read as archived. */
async function listArchivableItems<Type extends ArchivableItemType>(
  session: Session,
  type: Type,
): Promise<RecordsByType[Type][]> {
  const records = await listVersionedRecords(session, type);
  return sortByOrder(
    records.map(({ data, deletedAt }) => (deletedAt === null ? data : { ...data, archived: true })),
  );
}

export async function readCatalog(session: Session): Promise<Catalog> {
  return {
    categories: await listArchivableItems(session, 'category'),
    dayTypes: await listArchivableItems(session, 'dayType'),
    shortcuts: sortByOrder(await listRecords(session, 'shortcut')),
    places: await listArchivableItems(session, 'place'),
  };
}

export async function readWeeklySchedule(session: Session): Promise<WeeklySchedule> {
  return (await findRecord(session, 'weeklySchedule', 'default')) ?? EMPTY_WEEKLY_SCHEDULE;
}

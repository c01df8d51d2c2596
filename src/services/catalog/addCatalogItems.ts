import { getNextOrder } from '../../domain/catalog/Catalog';
import type { Category } from '../../domain/catalog/Category';
import type { DayType } from '../../domain/catalog/DayType';
import type { Place } from '../../domain/catalog/Place';
import type { Shortcut } from '../../domain/catalog/Shortcut';
import type { RecordsByType } from '../../domain/records/RecordType';
import { listRecords } from '../../infrastructure/database/readRecords';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

type NewItem<Item> = Omit<Item, 'id' | 'order' | 'archived'>;

function appendItem<Type extends 'category' | 'place' | 'dayType' | 'shortcut'>(
  { database, adapters }: ServiceContext,
  type: Type,
  createItem: (id: string, order: number) => RecordsByType[Type],
): Promise<RecordsByType[Type]> {
  return database.write(async (transaction) => {
    const order = getNextOrder(await listRecords(transaction, type));
    const item = createItem(adapters.cryptography.createUuid(), order);
    await saveRecord(transaction, type, item);
    return item;
  });
}

export function addCategory(context: ServiceContext, fields: NewItem<Category>): Promise<Category> {
  return appendItem(context, 'category', (id, order) => ({
    ...fields,
    id,
    order,
    archived: false,
  }));
}

export function addPlace(context: ServiceContext, fields: NewItem<Place>): Promise<Place> {
  return appendItem(context, 'place', (id, order) => ({ ...fields, id, order, archived: false }));
}

export function addDayType(context: ServiceContext, fields: NewItem<DayType>): Promise<DayType> {
  return appendItem(context, 'dayType', (id, order) => ({ ...fields, id, order, archived: false }));
}

export function addShortcut(context: ServiceContext, fields: NewItem<Shortcut>): Promise<Shortcut> {
  return appendItem(context, 'shortcut', (id, order) => ({ ...fields, id, order }));
}

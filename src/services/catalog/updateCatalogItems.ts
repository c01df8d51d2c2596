import { getNextOrder } from '../../domain/catalog/Catalog';
import type { ArchivableItemType, CatalogItemType } from '../../domain/catalog/CatalogItemType';
import type { RecordsByType } from '../../domain/records/RecordType';
import type { Transaction } from '../../infrastructure/database/Database';
import {
  findRecord,
  findVersionedRecord,
  listRecords,
} from '../../infrastructure/database/readRecords';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

/** An item that another device has deleted exists again, so that the user's edit is not lost. */
async function writeChanges<Type extends CatalogItemType>(
  transaction: Transaction,
  type: Type,
  id: string,
  changes: Partial<RecordsByType[Type]>,
): Promise<void> {
  const record = await findVersionedRecord(transaction, type, id);
  if (!record) {
    throw new RangeError(`id must identify a ${type}, received ${id}`);
  }
  await saveRecord(transaction, type, { ...record.data, ...changes });
}

export function updateCatalogItem<Type extends CatalogItemType>(
  { database }: ServiceContext,
  type: Type,
  id: string,
  changes: Partial<RecordsByType[Type]>,
): Promise<void> {
  return database.write((transaction) => writeChanges(transaction, type, id, changes));
}

/** Shows an archived item again, at the end of its list. */
export function restoreCatalogItem(
  { database }: ServiceContext,
  type: ArchivableItemType,
  id: string,
): Promise<void> {
  return database.write(async (transaction) => {
    const order = getNextOrder(await listRecords(transaction, type));
    await writeChanges(transaction, type, id, { archived: false, order });
  });
}

export function reorderCatalogItems(
  { database }: ServiceContext,
  type: CatalogItemType,
  orderedIds: readonly string[],
): Promise<void> {
  return database.write(async (transaction) => {
    for (const [order, id] of orderedIds.entries()) {
      const item = await findRecord(transaction, type, id);
      if (item) {
        await saveRecord(transaction, type, { ...item, order });
      }
    }
  });
}

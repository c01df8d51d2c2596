import type { ArchivableItemType } from '../../domain/catalog/CatalogItemType';
import { listVersionedRecords } from '../../infrastructure/database/readRecords';
import { isItemReferenced } from '../../infrastructure/database/repositories/catalogReferenceRepository';
import type { ServiceContext } from '../ServiceContext';

/** Returns the items that can be restored: archived ones, and deleted ones that a synced record uses. */
export function listHiddenItemIds(
  { database }: ServiceContext,
  type: ArchivableItemType,
): Promise<string[]> {
  return database.read(async (session) => {
    const hiddenIds: string[] = [];
    for (const { key, data, deletedAt } of await listVersionedRecords(session, type)) {
      const isHidden =
        deletedAt === null ? data.archived : await isItemReferenced(session, type, key);
      if (isHidden) {
        hiddenIds.push(key);
      }
    }
    return hiddenIds;
  });
}

import type { CatalogItemType } from '../../domain/catalog/CatalogItemType';
import { BUILT_IN_CATEGORY_IDS } from '../../domain/catalog/Category';
import type { Session, Transaction } from '../../infrastructure/database/Database';
import { findRecord, listRecords } from '../../infrastructure/database/readRecords';
import { isItemReferenced } from '../../infrastructure/database/repositories/catalogReferenceRepository';
import { deleteRecord, saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

interface RemovalPlan {
  action: 'delete' | 'hide';
  reason: 'unused' | 'scheduled' | 'inUse' | 'builtIn';
}

async function readRemovalPlan(
  session: Session,
  type: CatalogItemType,
  id: string,
): Promise<RemovalPlan> {
  if (type === 'category' && BUILT_IN_CATEGORY_IDS.some((builtInId) => builtInId === id)) {
    return { action: 'hide', reason: 'builtIn' };
  }
  if (!(await isItemReferenced(session, type, id))) {
    return { action: 'delete', reason: 'unused' };
  }
  return type === 'shortcut'
    ? { action: 'delete', reason: 'scheduled' }
    : { action: 'hide', reason: 'inUse' };
}

async function removeFromSchedule(transaction: Transaction, id: string): Promise<void> {
  const [schedule] = await listRecords(transaction, 'weeklySchedule');
  if (schedule) {
    const templates = schedule.templates.map((template) => (template?.id === id ? null : template));
    await saveRecord(transaction, 'weeklySchedule', { ...schedule, templates });
  }
}

/** Returns what `removeCatalogItem` would do. It writes nothing. */
export function planItemRemoval(
  { database }: ServiceContext,
  type: CatalogItemType,
  id: string,
): Promise<RemovalPlan> {
  return database.read((session) => readRemovalPlan(session, type, id));
}

/** Deletes an item, or archives it when it is built in or other records need its name. */
export function removeCatalogItem(
  { database }: ServiceContext,
  type: CatalogItemType,
  id: string,
): Promise<RemovalPlan> {
  return database.write(async (transaction) => {
    const plan = await readRemovalPlan(transaction, type, id);
    const item = await findRecord(transaction, type, id);
    if (plan.action === 'delete') {
      await removeFromSchedule(transaction, id);
      await deleteRecord(transaction, type, id);
    } else if (item) {
      await saveRecord(transaction, type, { ...item, archived: true });
    }
    return plan;
  });
}

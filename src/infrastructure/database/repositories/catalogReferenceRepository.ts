import { eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { CatalogItemType } from '../../../domain/catalog/CatalogItemType';
import type { RecordType } from '../../../domain/records/RecordType';
import type { Session } from '../Database';
import { listRecords } from '../readRecords';
import {
  correctionRules,
  dayEntries,
  dayTypes,
  receipts,
  shortcuts,
  weeklySchedules,
} from '../schema';

type Reference = [recordType: RecordType, where: SQL];

/** Matches the rows whose JSON array `column` has an object in which `field` equals `id`. */
function matchArrayField(column: SQLiteColumn, field: string, id: string): SQL {
  const path = `$.${field}`;
  return sql`exists (select 1 from json_each(${column}) where json_extract(value, ${path}) = ${id})`;
}

function listReferences(type: CatalogItemType, id: string): Reference[] {
  const scheduleReference: Reference = [
    'weeklySchedule',
    matchArrayField(weeklySchedules.templates, 'id', id),
  ];
  switch (type) {
    case 'category':
      return [
        ['dayType', matchArrayField(dayTypes.hours, 'categoryId', id)],
        ['correctionRule', eq(correctionRules.categoryId, id)],
        ['receipt', eq(receipts.categoryId, id)],
        ['dayEntry', matchArrayField(dayEntries.hours, 'categoryId', id)],
      ];
    case 'dayType':
      return [
        scheduleReference,
        ['shortcut', eq(shortcuts.dayTypeId, id)],
        ['dayEntry', eq(dayEntries.dayTypeId, id)],
      ];
    case 'place':
      return [
        ['dayType', eq(dayTypes.placeId, id)],
        ['shortcut', eq(shortcuts.placeId, id)],
        ['dayEntry', eq(dayEntries.placeId, id)],
      ];
    case 'shortcut':
      return [scheduleReference];
  }
}

/** Returns whether any record that is not deleted refers to the item. */
export async function isItemReferenced(
  session: Session,
  type: CatalogItemType,
  id: string,
): Promise<boolean> {
  for (const [recordType, where] of listReferences(type, id)) {
    const records = await listRecords(session, recordType, { where, limit: 1 });
    if (records.length > 0) {
      return true;
    }
  }
  return false;
}

import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { RecordsByType, RecordType } from '../../domain/records/RecordType';
import * as schema from './schema';

interface RecordTable<Data> {
  table: SQLiteTable & Record<'updatedAt' | 'deletedAt' | 'isDirty', SQLiteColumn>;
  keyColumn: SQLiteColumn;
  keyField: keyof Data;
}

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<RecordsByType[Type]> } = {
  category: { table: schema.categories, keyColumn: schema.categories.id, keyField: 'id' },
  place: { table: schema.places, keyColumn: schema.places.id, keyField: 'id' },
  dayType: { table: schema.dayTypes, keyColumn: schema.dayTypes.id, keyField: 'id' },
  shortcut: { table: schema.shortcuts, keyColumn: schema.shortcuts.id, keyField: 'id' },
  weeklySchedule: {
    table: schema.weeklySchedules,
    keyColumn: schema.weeklySchedules.id,
    keyField: 'id',
  },
  ratePeriod: {
    table: schema.ratePeriods,
    keyColumn: schema.ratePeriods.startMonth,
    keyField: 'startMonth',
  },
  mileageYear: {
    table: schema.mileageYears,
    keyColumn: schema.mileageYears.year,
    keyField: 'year',
  },
  reportDetails: {
    table: schema.reportDetails,
    keyColumn: schema.reportDetails.id,
    keyField: 'id',
  },
  correctionRule: {
    table: schema.correctionRules,
    keyColumn: schema.correctionRules.id,
    keyField: 'id',
  },
  dayEntry: { table: schema.dayEntries, keyColumn: schema.dayEntries.date, keyField: 'date' },
  receipt: { table: schema.receipts, keyColumn: schema.receipts.id, keyField: 'id' },
  monthArchive: {
    table: schema.monthArchives,
    keyColumn: schema.monthArchives.month,
    keyField: 'month',
  },
};

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

export function getRecordKey<Type extends RecordType>(
  type: Type,
  data: RecordsByType[Type],
): string {
  return String(data[RECORD_TABLES[type].keyField]);
}

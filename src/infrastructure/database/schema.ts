import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MonthArchive } from '../../domain/archive/MonthArchive';
import type { CategoryKind } from '../../domain/catalog/Category';
import type { CategoryHours, DayStatus, KmSource, LeaveKind } from '../../domain/day/DayEntry';
import type { MileageTier } from '../../domain/mileage/MileageTier';
import type { PercentageField } from '../../domain/rates/RatePeriod';
import type { ReceiptStatus, ReceiptSuggestion } from '../../domain/receipt/Receipt';
import type { WeeklySchedule } from '../../domain/schedule/WeeklySchedule';

const syncColumns = {
  updatedAt: integer().notNull(),
  deletedAt: integer(),
  isDirty: integer({ mode: 'boolean' }).notNull(),
};

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  name: text(),
  kind: text().$type<CategoryKind>().notNull(),
  color: text().notNull(),
  order: integer().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  percentageField: text().$type<PercentageField>(),
  ...syncColumns,
});

export const places = sqliteTable('places', {
  id: text().primaryKey(),
  name: text().notNull(),
  order: integer().notNull(),
  quick: integer({ mode: 'boolean' }).notNull(),
  defaultKm: real(),
  archived: integer({ mode: 'boolean' }).notNull(),
  ...syncColumns,
});

export const dayTypes = sqliteTable('day_types', {
  id: text().primaryKey(),
  name: text().notNull(),
  order: integer().notNull(),
  hours: text({ mode: 'json' }).$type<CategoryHours[]>().notNull(),
  placeId: text(),
  leaveKind: text().$type<LeaveKind>().notNull(),
  allowance: integer({ mode: 'boolean' }).notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  ...syncColumns,
});

export const shortcuts = sqliteTable('shortcuts', {
  id: text().primaryKey(),
  label: text().notNull(),
  order: integer().notNull(),
  dayTypeId: text(),
  placeId: text(),
  km: real(),
  ...syncColumns,
});

export const weeklySchedules = sqliteTable('weekly_schedules', {
  id: text().primaryKey(),
  templates: text({ mode: 'json' }).$type<WeeklySchedule['templates']>().notNull(),
  ...syncColumns,
});

export const ratePeriods = sqliteTable('rate_periods', {
  startMonth: text().primaryKey(),
  currency: text().notNull(),
  dailyAllowance: integer().notNull(),
  pctBooks: real().notNull(),
  pctReadingCourses: real().notNull(),
  pctEquipment: real().notNull(),
  mileageTiers: text({ mode: 'json' }).$type<MileageTier[]>().notNull(),
  ...syncColumns,
});

export const mileageYears = sqliteTable('mileage_years', {
  year: integer().primaryKey(),
  startMonth: text().notNull(),
  startingKm: real().notNull(),
  startingReimbursed: integer().notNull(),
  ...syncColumns,
});

export const reportDetails = sqliteTable('report_details', {
  id: text().primaryKey(),
  name: text().notNull(),
  organisation: text().notNull(),
  vehicle: text().notNull(),
  ...syncColumns,
});

export const correctionRules = sqliteTable('correction_rules', {
  id: text().primaryKey(),
  merchantPattern: text().notNull(),
  merchantFixed: text().notNull(),
  categoryId: text().notNull(),
  hits: integer().notNull(),
  ...syncColumns,
});

export const dayEntries = sqliteTable('day_entries', {
  date: text().primaryKey(),
  hours: text({ mode: 'json' }).$type<CategoryHours[]>().notNull(),
  placeId: text(),
  dayTypeId: text(),
  leaveKind: text().$type<LeaveKind>().notNull(),
  km: real().notNull(),
  kmSource: text().$type<KmSource>().notNull(),
  allowance: integer({ mode: 'boolean' }).notNull(),
  status: text().$type<DayStatus>().notNull(),
  note: text().notNull(),
  ...syncColumns,
});

export const receipts = sqliteTable('receipts', {
  id: text().primaryKey(),
  month: text().notNull(),
  imagePath: text(),
  fileHash: text(),
  merchant: text().notNull(),
  date: text(),
  invoiceAmount: integer(),
  invoiceCurrency: text(),
  claimedAmount: integer(),
  claimCurrency: text(),
  categoryId: text(),
  status: text().$type<ReceiptStatus>().notNull(),
  suggested: text({ mode: 'json' }).$type<ReceiptSuggestion>(),
  order: integer().notNull(),
  ...syncColumns,
});

export const monthArchives = sqliteTable('month_archives', {
  month: text().primaryKey(),
  state: text().$type<MonthArchive['state']>().notNull(),
  closedAt: integer().notNull(),
  zipPath: text(),
  currency: text().notNull(),
  grandTotal: integer().notNull(),
  archivedAmount: integer().notNull(),
  receiptIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  receiptPaths: text({ mode: 'json' }).$type<string[]>().notNull(),
  snapshotJson: text().notNull(),
  ...syncColumns,
});

/** One row for each entry in the `receiptIds` of an archived month. Triggers maintain it. */
export const archivedClaims = sqliteTable('archived_claims', {
  receiptId: text().notNull(),
  /** The index in `receiptIds` and in the snapshot's `receipts`. */
  receiptIndex: integer().notNull(),
  month: text().notNull(),
  /** The earliest `month` among the rows with this `receiptId`. */
  firstMonth: text().notNull(),
});

/** Settings of this device, which are neither synchronised nor backed up. */
export const deviceSettings = sqliteTable('device_settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

/** The files that the sync server holds. A referenced file without a row here is dirty. */
export const uploadedFiles = sqliteTable('uploaded_files', {
  path: text().primaryKey(),
});
